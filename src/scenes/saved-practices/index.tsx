import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {Header} from 'components/Header';
import {translate} from 'i18n/translate';
import {SceneFrame} from 'scenes/shared/SceneFrame';
import {commonStyles} from 'theme/commonStyles';

import {NameDialog} from './NameDialog';
import {PracticeList} from './PracticeList';
import {styles} from './styles';
import {useSavedPracticesViewModel} from './useSavedPracticesViewModel';

export function SavedPractices(): ReactElement {
  const viewModel = useSavedPracticesViewModel();
  return (
    <SceneFrame
      header={
        <Header
          title={translate('practices.title')}
          onBack={viewModel.goBack}
        />
      }
      footer={
        <View style={commonStyles.wrappingRow}>
          <Button
            label={translate('practices.saveCurrent')}
            disabled={!viewModel.canSave}
            onPress={viewModel.openSaveDialog}
            style={styles.footerButton}
          />
          <Button
            variant="primary"
            label={translate('workout.title')}
            onPress={viewModel.openTypeWorkout}
            style={styles.footerButton}
          />
        </View>
      }>
      <PracticeList viewModel={viewModel} />
      {viewModel.suggestedName !== null && (
        <NameDialog
          title={translate('practices.saveCurrent')}
          initialName={viewModel.suggestedName}
          onSave={viewModel.savePractice}
          onClose={viewModel.closeSaveDialog}
        />
      )}
    </SceneFrame>
  );
}
