import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { accessScreens } from '../screens/Access';
import { useContract, useLink } from '../store/ActiveContract';
import { isSameContract } from '../store/contractKey';
import { destinationCleared, selectDestination } from '../store/destination';
import { switchContract } from '../store/links';

/** Follows what moves the subscriber from outside a screen: a token that expires or is renewed, or `openScreen`. */
export function useRedirects() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const contract = useContract();
  const { expired, tokenId } = useLink();
  const lastTokenId = useRef(tokenId);
  const destination = useSelector(selectDestination);

  useEffect(() => {
    if (expired) {
      navigation.navigate('SignInAgain');
    }
  }, [expired, navigation]);

  // A sign-in that keeps this contract active returns to where it was asked for.
  useEffect(() => {
    if (tokenId !== lastTokenId.current) {
      lastTokenId.current = tokenId;
      navigation.dispatch(state => {
        const routes = state.routes.filter(
          ({ name }) => !(name in accessScreens) && name !== 'SignInAgain',
        );
        return CommonActions.reset({
          ...state,
          routes,
          index: routes.length - 1,
        });
      });
    }
  }, [tokenId, navigation]);

  useEffect(() => {
    if (!destination) {
      return undefined;
    }
    function go() {
      if (isSameContract(contract, destination.contract)) {
        dispatch(destinationCleared());
        navigation.navigate(destination.name, destination.params);
      } else {
        dispatch(switchContract(destination.contract));
      }
    }
    // A screen with unsaved changes holds this up with its question.
    navigation.popTo('Tabs');
    return navigation.isFocused() ? go() : navigation.addListener('focus', go);
  }, [contract, destination, dispatch, navigation]);
}
