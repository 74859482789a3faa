import Feather from '@expo/vector-icons/Feather';

import bebasNeue from '../../assets/fonts/BebasNeue-Regular.ttf';
import dmMono from '../../assets/fonts/DMMono-Regular.ttf';
import pretendardExtraBold from '../../assets/fonts/Pretendard-ExtraBold.otf';
import pretendardRegular from '../../assets/fonts/Pretendard-Regular.otf';
import pretendardSemiBold from '../../assets/fonts/Pretendard-SemiBold.otf';

export const FONT_ASSETS = {
  ...Feather.font,
  'Pretendard-Regular': pretendardRegular,
  'Pretendard-SemiBold': pretendardSemiBold,
  'Pretendard-ExtraBold': pretendardExtraBold,
  'BebasNeue-Regular': bebasNeue,
  'DMMono-Regular': dmMono,
};
