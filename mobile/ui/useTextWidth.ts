import { useWindowDimensions } from 'react-native';

/** A width that grows with the text size. As a `minWidth`, it makes a row wrap before a word splits. */
export const useTextWidth = (width: number) => width * Math.min(useWindowDimensions().fontScale, 2);
