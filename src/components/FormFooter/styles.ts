import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  submitButton: {flex: 1.9},
});
