import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import {Field} from 'components/Field';
import {Header} from 'components/Header';
import {ListCard} from 'components/ListCard';
import {SegmentedControl} from 'components/SegmentedControl';
import {SwitchRow} from 'components/SwitchRow';
import {Text} from 'components/Text';
import {CUE_TYPES} from 'domain/types';
import {translate} from 'i18n/translate';
import {SceneFrame} from 'scenes/shared/SceneFrame';
import {commonStyles} from 'theme/commonStyles';

import {styles} from './styles';
import {useSettingsViewModel} from './useSettingsViewModel';
import {WatchCard} from './WatchCard';

export function Settings(): ReactElement {
  const viewModel = useSettingsViewModel();
  const {settings, changeSettings} = viewModel;
  return (
    <SceneFrame
      header={
        <Header title={translate('settings.title')} onBack={viewModel.goBack} />
      }>
      <ScrollView contentContainerStyle={styles.content}>
        <Field label={translate('settings.sound')}>
          <View style={commonStyles.card}>
            <SwitchRow
              icon={settings.audioEnabled ? 'volume-high' : 'volume-off'}
              title={translate('settings.audioCues')}
              subtitle={translate('settings.audioCuesHint')}
              isOn={settings.audioEnabled}
              onChange={audioEnabled => changeSettings({audioEnabled})}
            />
            <SegmentedControl
              isLabelHidden
              label={translate('settings.cueType')}
              options={CUE_TYPES.map(value => ({
                value,
                label: translate(`settings.${value}`),
              }))}
              value={settings.cueType}
              onChange={cueType => changeSettings({cueType})}
              style={styles.cueType}
            />
          </View>
        </Field>
        <Field label={translate('settings.watch')}>
          <WatchCard viewModel={viewModel} />
        </Field>
        <Field label={translate('settings.screen')}>
          <ListCard>
            <SwitchRow
              icon="white-balance-sunny"
              title={translate('settings.keepAwake')}
              subtitle={translate('settings.keepAwakeHint')}
              isOn={settings.keepAwake}
              onChange={keepAwake => changeSettings({keepAwake})}
            />
          </ListCard>
        </Field>
        <Text variant="caption" style={styles.privacy}>
          {translate('settings.privacy')}
        </Text>
      </ScrollView>
    </SceneFrame>
  );
}
