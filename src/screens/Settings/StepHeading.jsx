import AppText from '../../components/AppText';
import Column from '../../components/Column';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import {useLanguage} from '../../context/LanguageContext';

function StepHeading({icon, tone, stepNumber, stepCount, title, message}) {
  const {t} = useLanguage();

  return (
    <Column gap="md">
      <Row gap="md">
        <IconTile icon={icon} tone={tone} size={56} />
        <Column isFlexible>
          {stepNumber && (
            <AppText variant="detail" color="textSecondary">
              {t('settings.step', {stepNumber, stepCount})}
            </AppText>
          )}
          <AppText role="heading" variant="title">
            {title}
          </AppText>
        </Column>
      </Row>
      <AppText variant="paragraph" color="textSecondary">
        {message}
      </AppText>
    </Column>
  );
}

export default StepHeading;
