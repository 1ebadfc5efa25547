import {type ReactElement, useState} from 'react';
import {View} from 'react-native';

import {Button} from 'components/Button';
import {Icon, type IconName} from 'components/Icon';
import {ListCard} from 'components/ListCard';
import {Text} from 'components/Text';
import {splitLines} from 'domain/text';
import type {Diagnostic, DiagnosticSeverity} from 'domain/workout/diagnostics';
import {describeDiagnostic} from 'i18n/describeDiagnostic';
import {translate} from 'i18n/translate';
import {commonStyles} from 'theme/commonStyles';
import {colors} from 'theme/tokens';

import {styles} from './styles';

const PAGE_ROW_COUNT = 20;

const ICONS: Record<DiagnosticSeverity, {name: IconName; color: string}> = {
  info: {name: 'information-outline', color: colors.textSecondary},
  warning: {name: 'help-rhombus-outline', color: colors.pause},
  error: {name: 'alert-outline', color: colors.pause},
};

/** Guessed times and dropped sets come first, then prose that was left out, then the rest. */
function getSortRank({code, severity}: Diagnostic): number {
  if (severity === 'info') {
    return 2;
  }
  return code === 'notASet' ? 1 : 0;
}

export function DiagnosticList({
  diagnostics,
  text,
}: {
  diagnostics: Diagnostic[];
  text: string;
}): ReactElement {
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  const lines = splitLines(text);
  const sortedDiagnostics = [...diagnostics].sort(
    (a, b) => getSortRank(a) - getSortRank(b),
  );
  const hiddenCount = diagnostics.length - rowCount;
  return (
    <ListCard>
      {sortedDiagnostics.slice(0, rowCount).map((diagnostic, index) => (
        <View key={index} style={styles.diagnostic}>
          <Icon size={22} {...ICONS[diagnostic.severity]} />
          <View style={commonStyles.fill}>
            <Text style={styles.diagnosticText}>
              {describeDiagnostic(diagnostic)}
            </Text>
            {diagnostic.lineNumber !== null && (
              <Text variant="caption" numberOfLines={1}>
                {lines[diagnostic.lineNumber - 1].trim()}
              </Text>
            )}
          </View>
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
