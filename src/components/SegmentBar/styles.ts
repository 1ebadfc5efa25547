import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  bar: {flexDirection: 'row', justifyContent: 'space-between'},
  segment: {width: '2.7%'},
});
