import {type ReactElement, type ReactNode, useState} from 'react';
import {View} from 'react-native';

import {FormFooter} from 'components/FormFooter';
import {Header} from 'components/Header';
import {IconButton} from 'components/IconButton';
import {Sheet} from 'components/Sheet';
import {TextField} from 'components/TextField';
import {useScreenLayout} from 'hooks/useScreenLayout';
import {translate} from 'i18n/translate';
import {SceneFrame} from 'scenes/shared/SceneFrame';
import {commonStyles} from 'theme/commonStyles';
import {breakpoints} from 'theme/tokens';

import {EmptyPreview} from './EmptyPreview';
import {ExampleList} from './ExampleList';
import {styles} from './styles';
import type {WorkoutViewModel} from './useWorkoutViewModel';
import {WorkoutPreview} from './WorkoutPreview';

interface Props {
  viewModel: WorkoutViewModel;
  laneCount: number;
  onLoad(): void;
  /** The preview of the lanes. */
  children: ReactNode;
}

/** The Type a Workout screen, apart from where the workout goes. */
export function WorkoutForm({
  viewModel,
  laneCount,
  onLoad,
  children,
}: Props): ReactElement {
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const isSideBySide = useScreenLayout().width >= breakpoints.medium;
  const openHelp = (): void => setIsHelpOpen(true);
  return (
    <SceneFrame
      isFullWidth
      header={
        <Header
          title={translate('workout.title')}
          onBack={viewModel.goBack}
          action={
            <IconButton
              icon="help-circle-outline"
              iconSize={26}
              label={translate('workout.help')}
              onPress={openHelp}
            />
          }
        />
      }
      footer={
        <FormFooter
          submitLabel={translate('workout.load', {count: laneCount})}
          isSubmitDisabled={laneCount === 0}
          onSubmit={onLoad}
          onCancel={viewModel.goBack}
        />
      }>
      <View style={[styles.panes, isSideBySide && styles.sideBySidePanes]}>
        <TextField
          multiline
          isLabelHidden
          autoCapitalize="none"
          label={translate('workout.field')}
          placeholder={translate('workout.placeholder')}
          value={viewModel.text}
          onChangeText={viewModel.changeText}
          style={isSideBySide ? commonStyles.fill : styles.stackedField}
          inputStyle={styles.input}
        />
        {viewModel.text.trim() === '' ? (
          <EmptyPreview onOpenHelp={openHelp} />
        ) : (
          <WorkoutPreview viewModel={viewModel}>{children}</WorkoutPreview>
        )}
      </View>
      {isHelpOpen && (
        <Sheet
          title={translate('workout.help')}
          onClose={() => setIsHelpOpen(false)}>
          <ExampleList />
        </Sheet>
      )}
    </SceneFrame>
  );
}
