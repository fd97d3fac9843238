import {StyleSheet} from 'react-native';
import {useLanguage} from '../context/LanguageContext';
import {SCREEN_MARGIN, TOUCH_TARGET} from '../theme/metrics';
import AppText from './AppText';
import Column from './Column';
import Row from './Row';
import TextButton from './TextButton';

/** A serif heading with "See all" or another action. children get no horizontal margin. */
function Section({title, onSeeAll, action, children}) {
  const {t} = useLanguage();

  return (
    <Column gap="xs">
      <Row style={styles.header}>
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
        {onSeeAll && (
          <TextButton
            title={t('common.seeAll')}
            label={`${t('common.seeAll')}: ${title}`}
            onPress={onSeeAll}
          />
        )}
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: TOUCH_TARGET, paddingHorizontal: SCREEN_MARGIN},
  title: {flex: 1},
});

export default Section;
