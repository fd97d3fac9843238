import Target from 'lucide-react-native/icons/target';
import {useState} from 'react';
import AppSlider from '../../../components/AppSlider';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Column from '../../../components/Column';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import Sheet from '../../../components/Sheet';
import {useLanguage} from '../../../context/LanguageContext';
import {useProfile} from '../../../context/ProfileContext';
import {WATER_GOAL_RANGE_ML} from '../../../domain/water';
import {useMutation} from '../../../hooks/useMutation';
import {setWaterGoal} from '../../../queries/profiles';

function WaterGoalRow() {
  const {t} = useLanguage();
  const {profile} = useProfile();
  const [draftMl, setDraftMl] = useState(null);
  const closeSheet = () => setDraftMl(null);
  const {mutate, isPending} = useMutation(setWaterGoal, {
    onSuccess: closeSheet,
  });
  const title = t('wellbeing.water.goal');
  const formatAmount = ml => t('wellbeing.water.amount', {ml});

  return (
    <>
      <ListRow
        title={title}
        subtitle={formatAmount(profile.waterGoalMl)}
        leading={<IconTile icon={Target} />}
        hasChevron
        onPress={() => setDraftMl(profile.waterGoalMl)}
      />
      {draftMl !== null && (
        <Sheet
          title={title}
          onClose={closeSheet}
          footer={
            <Button
              title={t('common.save')}
              isFlexible
              isBusy={isPending}
              onPress={() => mutate(draftMl)}
            />
          }>
          <Column isInset gap="md">
            <AppText variant="largeFigure" color="accent" isCentered>
              {formatAmount(draftMl)}
            </AppText>
            <AppSlider
              label={title}
              range={WATER_GOAL_RANGE_ML}
              value={draftMl}
              valueText={formatAmount(draftMl)}
              onChange={setDraftMl}
            />
          </Column>
        </Sheet>
      )}
    </>
  );
}

export default WaterGoalRow;
