import {useTranslation} from 'react-i18next';
import hasText from '../../utilities/hasText';
import AppText from '../common/AppText';
import Markdown from '../markdown/Markdown';

const ItemBody = ({text, fontSize}) => {
  const {t} = useTranslation();

  return hasText(text) ? (
    <Markdown text={text} fontSize={fontSize} />
  ) : (
    <AppText color="textHint">{t('prose.noText')}</AppText>
  );
};

export default ItemBody;
