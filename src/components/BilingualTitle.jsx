import {useLanguage} from '../context/LanguageContext';
import AppText from './AppText';
import Column from './Column';

/** A record's name in the app language, above its name in the other one. */
function BilingualTitle({record, isCentered = false}) {
  const {localize, isRtl} = useLanguage();
  const name = localize(record);
  const otherName = isRtl ? record.nameEn : record.nameAr;

  return (
    <Column>
      <AppText
        role="heading"
        variant="display"
        isCentered={isCentered}
        isVerbatim>
        {name}
      </AppText>
      {otherName !== name && (
        <AppText
          variant="title"
          color="textSecondary"
          isCentered={isCentered}
          isVerbatim>
          {otherName}
        </AppText>
      )}
    </Column>
  );
}

export default BilingualTitle;
