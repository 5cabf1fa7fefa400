import {useTranslation} from 'react-i18next';
import ItemBody from '../library/ItemBody';
import PreviewHeading from './PreviewHeading';

const ItemPreview = ({item}) => {
  const {t} = useTranslation();

  return (
    <>
      <PreviewHeading
        entityType="libraryItems"
        record={item}
        details={[t(`library.type.${item.type}`), ...item.tags]}
      />
      <ItemBody text={item.body} />
    </>
  );
};

export default ItemPreview;
