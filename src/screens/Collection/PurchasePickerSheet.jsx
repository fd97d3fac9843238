import {useMemo} from 'react';
import {normalizeText} from '../../catalog/normalizeText';
import PurchaseRow from '../../components/PurchaseRow';
import QueryView from '../../components/QueryView';
import SearchableList from '../../components/SearchableList';
import Sheet from '../../components/Sheet';
import {useLanguage} from '../../context/LanguageContext';
import {useQuery} from '../../hooks/useQuery';
import {listPurchases} from '../../queries/purchases';

function PurchaseList({purchases, perfumeId, onSelect}) {
  const {t} = useLanguage();
  const searchablePurchases = useMemo(
    () =>
      [
        ...purchases.filter(purchase => purchase.perfumeId === perfumeId),
        ...purchases.filter(purchase => purchase.perfumeId !== perfumeId),
      ].map(purchase => ({
        ...purchase,
        searchText: normalizeText(purchase.title),
      })),
    [purchases, perfumeId],
  );

  function findPurchases(text) {
    const words = normalizeText(text).split(' ');
    return searchablePurchases.filter(({searchText}) =>
      words.every(word => searchText.includes(word)),
    );
  }

  return (
    <SearchableList
      placeholder={t('budget.link.search')}
      findRecords={findPurchases}
      renderRecord={purchase => (
        <PurchaseRow purchase={purchase} onPress={() => onSelect(purchase)} />
      )}
    />
  );
}

/** Lists the purchases of perfumeId, then the others, newest first. */
function PurchasePickerSheet({perfumeId, onSelect, onClose}) {
  const {t} = useLanguage();
  const purchasesQuery = useQuery(listPurchases);

  return (
    <Sheet title={t('budget.link.choose')} isTall onClose={onClose}>
      <QueryView query={purchasesQuery}>
        {purchases => (
          <PurchaseList
            purchases={purchases}
            perfumeId={perfumeId}
            onSelect={onSelect}
          />
        )}
      </QueryView>
    </Sheet>
  );
}

export default PurchasePickerSheet;
