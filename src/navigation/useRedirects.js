import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useLink } from '../store/ActiveContract';
import { destinationReached, selectDestination } from '../store/destination';

/** Follows what moves the subscriber from outside a screen: an expired token, or `openScreen`. */
export function useRedirects() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { expired } = useLink();
  const destination = useSelector(selectDestination);

  useEffect(() => {
    if (expired) {
      navigation.navigate('SignInAgain');
    }
  }, [expired, navigation]);

  useEffect(() => {
    if (destination) {
      dispatch(destinationReached());
      navigation.popTo('Tabs');
      navigation.navigate(destination.name, destination.params);
    }
  }, [destination, dispatch, navigation]);
}
