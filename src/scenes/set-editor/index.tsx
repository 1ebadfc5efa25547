import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';

import {Button} from 'components/Button';
import {FieldPair} from 'components/FieldPair';
import {FormFooter} from 'components/FormFooter';
import {Header} from 'components/Header';
import {IconButton} from 'components/IconButton';
import {parseSignedInput} from 'domain/signedInput';
import {useScreenLayout} from 'hooks/useScreenLayout';
import {translate} from 'i18n/translate';
import type {SceneProps} from 'scenes/routes';
import {SceneFrame} from 'scenes/shared/SceneFrame';

import {
  DirectionField,
  IntervalField,
  KindField,
  LabelField,
  LadderField,
  NoteField,
  RepsField,
} from './fields';
import {SetPreview} from './SetPreview';
import {styles} from './styles';
import {useSetEditorViewModel} from './useSetEditorViewModel';

export function SetEditor({route}: SceneProps<'SetEditor'>): ReactElement {
  const viewModel = useSetEditorViewModel(route.params);
  const {isLandscape} = useScreenLayout();
  const {control, isNewSet} = viewModel;
  const {kind, ladderStepSec} = viewModel.form;
  const isLadderDown = (parseSignedInput(ladderStepSec, Infinity) ?? 0) < 0;
  const deleteButton = !isNewSet && !viewModel.isOnlySet && (
    <IconButton
      icon="trash-can-outline"
      label={translate('setEditor.deleteSet')}
      onPress={viewModel.deleteSet}
    />
  );
  const overview = (
    <>
      <SetPreview set={viewModel.previewSet} color={route.params.color} />
      <KindField control={control} />
    </>
  );
  return (
    <SceneFrame
      sidePane={isLandscape && overview}
      header={
        <Header
          title={translate(
            isNewSet ? 'setEditor.newSetTitle' : 'setEditor.title',
          )}
          onBack={viewModel.goBack}
          action={deleteButton}
        />
      }
      footer={
        <FormFooter onSubmit={viewModel.saveSet} onCancel={viewModel.goBack} />
      }>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {!isLandscape && overview}
        {kind !== 'rest' && (
          <FieldPair>
            <RepsField control={control} />
            <LabelField control={control} />
          </FieldPair>
        )}
        {kind !== 'untimed' && (
          <IntervalField
            control={control}
            name="intervalSec"
            label={translate(
              kind === 'rest' ? 'setEditor.restDuration' : 'setEditor.interval',
            )}
          />
        )}
        {kind === 'timed' && (
          <>
            <DirectionField control={control} />
            <LadderField control={control} />
            {isLadderDown && (
              <IntervalField
                control={control}
                name="minIntervalSec"
                label={translate('setEditor.minInterval')}
              />
            )}
          </>
        )}
        <NoteField control={control} />
        {!isNewSet && (
          <Button
            variant="dashed"
            icon="content-copy"
            label={translate('setEditor.duplicateSet')}
            onPress={viewModel.duplicateSet}
            ignoresDoubleTap
          />
        )}
      </ScrollView>
    </SceneFrame>
  );
}
