import {
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  useRef,
} from 'react';
import {ScrollView, View} from 'react-native';

import {Icon} from 'components/Icon';
import {ListCard} from 'components/ListCard';
import {ListRow} from 'components/ListRow';
import {useMeasuredSize} from 'hooks/useMeasuredSize';
import {translate} from 'i18n/translate';
import {commonStyles} from 'theme/commonStyles';
import {colors} from 'theme/tokens';

import {DiagnosticList} from './DiagnosticList';
import {styles} from './styles';
import type {WorkoutViewModel} from './useWorkoutViewModel';

interface Props {
  viewModel: WorkoutViewModel;
  children: ReactNode;
}

/** `children` and then the diagnostics, under a count of those that need a look. */
export function WorkoutPreview({
  viewModel: {diagnostics, text},
  children,
}: Props): ReactElement {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [lanesSize, handleLanesLayout] = useMeasuredSize();
  const problemLineNumbers = new Set(
    diagnostics
      .filter(
        ({severity, lineNumber}) => severity !== 'info' && lineNumber !== null,
      )
      .map(({lineNumber}) => lineNumber),
  );
  return (
    <ScrollView
      ref={scrollRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={commonStyles.fill}
      contentContainerStyle={styles.preview}>
      <View onLayout={handleLanesLayout} style={styles.preview}>
        {problemLineNumbers.size > 0 && (
          <ListCard style={styles.problemBanner}>
            <ListRow
              title={translate('workout.linesToCheck', {
                count: problemLineNumbers.size,
              })}
              leading={
                <Icon name="alert-outline" size={22} color={colors.pause} />
              }
              trailing={
                <Icon name="arrow-down" size={20} color={colors.pause} />
              }
              onPress={() =>
                scrollRef.current?.scrollTo({
                  y: lanesSize.height,
                  animated: false,
                })
              }
            />
          </ListCard>
        )}
        {children}
      </View>
      {diagnostics.length > 0 && (
        <DiagnosticList diagnostics={diagnostics} text={text} />
      )}
    </ScrollView>
  );
}
