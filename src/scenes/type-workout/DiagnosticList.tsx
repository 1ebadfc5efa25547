import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {Icon, type IconName} from 'components/Icon';
import {ListCard} from 'components/ListCard';
import {Text} from 'components/Text';
import type {Diagnostic, DiagnosticSeverity} from 'domain/workout/diagnostics';
import {describeDiagnostic} from 'i18n/describeDiagnostic';
import {translate} from 'i18n/translate';
import {colors} from 'theme/tokens';

import {styles} from './styles';

const INITIAL_ROW_COUNT = 4;
const PAGE_ROW_COUNT = 50;

const ICONS: Record<DiagnosticSeverity, {name: IconName; color: string}> = {
  info: {name: 'information-outline', color: colors.textSecondary},
  warning: {name: 'help-rhombus-outline', color: colors.pause},
  error: {name: 'alert-outline', color: colors.pause},
};

export function DiagnosticList({
  diagnostics,
}: {
  diagnostics: Diagnostic[];
}): ReactElement | null {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (diagnostics.length === 0) {
    return null;
  }
  const hiddenCount = diagnostics.length - rowCount;
  return (
    <ListCard>
      {diagnostics.slice(0, rowCount).map((diagnostic, index) => (
        <View key={index} style={styles.diagnostic}>
          <Icon size={22} {...ICONS[diagnostic.severity]} />
          <Text style={styles.diagnosticText}>
            {describeDiagnostic(diagnostic)}
          </Text>
        </View>
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="plain"
          layout="compact"
          icon="chevron-down"
          label={translate('workout.moreDiagnostics', {count: hiddenCount})}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </ListCard>
  );
}
