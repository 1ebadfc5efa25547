import type {CodegenTypes} from 'react-native';

interface FakeNativeEvent<Value> {
  subscribe: CodegenTypes.EventEmitter<Value>;
  emit(value: Value): void;
}

/** One event of a fake TurboModule. */
export function createFakeNativeEvent<Value>(): FakeNativeEvent<Value> {
  const handlers = new Set<(value: Value) => void>();
  return {
    subscribe(handler) {
      handlers.add(handler);
      return {remove: () => handlers.delete(handler)};
    },
    emit: value => handlers.forEach(handler => handler(value)),
  };
}
