import Star from 'lucide-react-native/icons/star';
import {useState} from 'react';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Overlay from '../../components/Overlay';
import QueryView from '../../components/QueryView';
import RatingBadge from '../../components/RatingBadge';
import Row from '../../components/Row';
import Section from '../../components/Section';
import {useLanguage} from '../../context/LanguageContext';
import {findReviewedItem} from '../../domain/collection';
import {useQuery} from '../../hooks/useQuery';
import {listPerfumeItems} from '../../queries/collectionItems';
import ReviewSheet from './ReviewSheet';
import WearSummary from './WearSummary';

/** What the profile has recorded about this perfume. */
function DiarySection({perfume}) {
  const {t} = useLanguage();
  const itemsQuery = useQuery(listPerfumeItems, perfume.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const item = findReviewedItem(itemsQuery.data ?? []);
  const hasReview = Boolean(item?.rating || item?.comment);

  return (
    <Section title={t('perfume.inDiary')}>
      <Column isInset>
        <QueryView query={itemsQuery} skeletonHeight={104}>
          {items => (
            <Card>
              {item && (
                <Row isWrapped>
                  {item.rating !== null && <RatingBadge rating={item.rating} />}
                  {items.map(({kind}) => (
                    <Badge key={kind} title={t(`collection.kinds.${kind}`)} />
                  ))}
                </Row>
              )}
              {item?.comment && (
                <AppText variant="paragraph" isVerbatim numberOfLines={8}>
                  {item.comment}
                </AppText>
              )}
              <WearSummary perfumeId={perfume.id} />
              <Button
                variant="tinted"
                icon={Star}
                title={
                  hasReview ? t('perfume.editReview') : t('perfume.review')
                }
                onPress={() => setIsSheetOpen(true)}
              />
            </Card>
          )}
        </QueryView>
      </Column>
      {isSheetOpen && (
        <Overlay>
          <ReviewSheet
            perfume={perfume}
            item={item}
            onClose={() => setIsSheetOpen(false)}
          />
        </Overlay>
      )}
    </Section>
  );
}

export default DiarySection;
