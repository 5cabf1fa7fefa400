import {Platform, Share} from 'react-native';
import RNShare from 'react-native-share';
import {toFileUri} from './fileContent';
import {writeTemporaryFile} from './temporaryFiles';

export const shareFile = async ({fileName, mimeType, content}) => {
  const url = toFileUri(await writeTemporaryFile(fileName, content));
  if (Platform.OS === 'android') {
    // The built-in Share cannot send a file on Android.
    await RNShare.open({url, type: mimeType, failOnCancel: false});
  } else {
    await Share.share({url});
  }
};

export const shareText = async text => {
  await Share.share({message: text});
};
