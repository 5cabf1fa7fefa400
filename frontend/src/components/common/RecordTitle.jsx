import AppText from './AppText';

const MAX_LARGE_TITLE_LENGTH = 40;

/** The heading of a detail screen. A long `title` gets a smaller font. */
const RecordTitle = ({title, color}) => (
  <AppText
    role="heading"
    variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
    color={color}>
    {title}
  </AppText>
);

export default RecordTitle;
