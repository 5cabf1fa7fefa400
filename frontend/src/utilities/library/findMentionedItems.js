import uniq from 'lodash/uniq';
import {createLinkIndex, findAutoLinks} from '../markdown/autoLinks';
import {getContentFields} from '../search/searchDocuments';

/** Returns the `items` that the summary or a scene of `adventure` names. */
const findMentionedItems = (adventure, items) => {
  const linkIndex = createLinkIndex(
    items.map(record => ({entityType: 'libraryItems', record})),
  );
  const links = getContentFields('adventures', adventure).flatMap(field =>
    findAutoLinks(field.text, linkIndex),
  );
  return uniq(links.map(link => link.target.record));
};

export default findMentionedItems;
