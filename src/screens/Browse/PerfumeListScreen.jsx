import AppList from '../../components/AppList';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import Header from '../../components/Header';
import PerfumeRow from '../../components/PerfumeRow';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import {useLanguage} from '../../context/LanguageContext';
import {useOpenPerfume} from '../../hooks/useOpenPerfume';

/** A list of perfumes under an optional introduction, children. */
function PerfumeListScreen({
  title,
  actions,
  perfumes,
  getSubtitle,
  emptyText,
  children,
}) {
  const {t} = useLanguage();
  const openPerfume = useOpenPerfume();
  const count = (
    <AppText variant="detail" color="textSecondary">
      {t('common.perfumeCount', {count: perfumes.length})}
    </AppText>
  );

  const listHeader = children ? (
    <Column gap="sm">
      <Column isInset gap="lg">
        {children}
      </Column>
      <Section title={t('browse.perfumes')} action={count} />
    </Column>
  ) : (
    <Column isInset>{count}</Column>
  );

  return (
    <Screen>
      <Header title={title} actions={actions} />
      <AppList
        data={perfumes}
        renderItem={({item}) => (
          <PerfumeRow
            perfume={item}
            subtitle={getSubtitle?.(item)}
            onPress={openPerfume}
          />
        )}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          emptyText && (
            <Column isInset>
              <AppText color="textSecondary">{emptyText}</AppText>
            </Column>
          )
        }
      />
    </Screen>
  );
}

export default PerfumeListScreen;
