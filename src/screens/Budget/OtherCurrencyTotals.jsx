import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Row from '../../components/Row';
import {useLanguage} from '../../context/LanguageContext';
import {useMoneyFormatter} from '../../hooks/useMoneyFormatter';

function OtherCurrencyTotals({totals}) {
  const {t} = useLanguage();
  const formatMoney = useMoneyFormatter();

  return (
    <Card>
      <AppText variant="detail" color="textSecondary">
        {t('budget.otherCurrencies')}
      </AppText>
      <Row isWrapped>
        {totals.map(({currency, minorUnits}) => (
          <Badge key={currency} title={formatMoney(minorUnits, currency)} />
        ))}
      </Row>
    </Card>
  );
}

export default OtherCurrencyTotals;
