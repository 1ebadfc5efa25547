import type {ReactElement} from 'react';
import {FlatList, View} from 'react-native';

import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {Loading} from 'components/Loading';
import {TextField} from 'components/TextField';
import {translate} from 'i18n/translate';
import {colors} from 'theme/tokens';

import {PracticeCard} from './PracticeCard';
import {styles} from './styles';
import type {SavedPracticesViewModel} from './useSavedPracticesViewModel';

export function PracticeList({
  viewModel,
}: {
  viewModel: SavedPracticesViewModel;
}): ReactElement {
  const {listState, matches, query, changeQuery} = viewModel;
  if (listState === 'loading') {
    return <Loading />;
  }
  if (listState === 'failed') {
    return (
      <EmptyState
        icon="alert-outline"
        title={translate('practices.readFailureTitle')}
        message={translate('practices.readFailureMessage')}>
        <Button
          label={translate('common.tryAgain')}
          onPress={viewModel.retryRead}
        />
      </EmptyState>
    );
  }
  if (listState === 'empty') {
    return (
      <EmptyState
        icon="bookmark-multiple-outline"
        title={translate('practices.emptyTitle')}
        message={translate('practices.emptyMessage')}
      />
    );
  }
  return (
    <>
      <TextField
        isLabelHidden
        label={translate('practices.search')}
        placeholder={translate('practices.search')}
        returnKeyType="search"
        value={query}
        onChangeText={changeQuery}
        leading={
          <View style={styles.searchIcon}>
            <Icon name="magnify" color={colors.textSecondary} />
          </View>
        }
        trailing={
          query !== '' && (
            <IconButton
              icon="close-circle"
              iconSize={20}
              color={colors.textSecondary}
              label={translate('practices.clearSearch')}
              onPress={() => changeQuery('')}
            />
          )
        }
        style={styles.search}
      />
      {matches.length === 0 ? (
        <EmptyState
          icon="magnify"
          title={translate('practices.noMatchTitle')}
          message={translate('practices.noMatchMessage', {query: query.trim()})}
        />
      ) : (
        <FlatList
          data={matches}
          renderItem={({item}) => <PracticeCard practice={item} />}
          windowSize={5}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      )}
    </>
  );
}
