import { judgeBoleto } from '@lampejo/domain/payment-codes';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { toastError, toastShareFailure, useCopy } from '../../../components';
import { useServices } from '../../../services';
import { useContract } from '../../../store/ActiveContract';
import { obtainPix } from '../../../store/pixCodes';
import { isSameContract } from '../../../store/contractKey';
import { noteCopy } from '../../../store/lastCopy';
import { selectActiveLink } from '../../../store/links';
import { boletoCaveats, pixCaveats } from './billNotes';
import { useSecondThought } from './useSecondThought';
import { useSlip } from './useSlip';

let latestTurn = 0;

/** Everything that hands a bill's code over. `unguarded` is for a screen reached past the guard. */
export function useWaysToPay(invoice, { unguarded } = {}) {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigation();
  const contract = useContract();
  const { share } = useServices();
  const copy = useCopy();
  const downloadSlip = useSlip();
  const isSure = useSecondThought(invoice);
  const { invoiceId, boletoLine } = invoice;
  const boleto = boletoLine
    ? judgeBoleto(boletoLine, invoice).offer
    : undefined;

  const handingOver = deliver => async () => {
    const turn = ++latestTurn;
    const isStillWanted = () =>
      turn === latestTurn &&
      isSameContract(selectActiveLink(store.getState()), contract) &&
      navigation.isFocused();
    if ((unguarded || (await isSure())) && (await deliver(isStillWanted))) {
      store.dispatch(noteCopy(contract, invoice));
    }
  };

  // A code that comes late must not land on the clipboard under another bill.
  const withPix = deliver => async isStillWanted => {
    const pix = await store.dispatch(obtainPix(contract, invoice));
    return (
      isStillWanted() && (pix.offer ? deliver(pix) : toastError(pix.error))
    );
  };

  const copyCode = (kind, code, caveats) =>
    copy(code, {
      title: t(`paying.copied.${kind}`),
      hint: `${t(`paying.copied.${kind}Hint`)} ${caveats}`.trim(),
    });

  // Alone in the message, so that whoever pays can paste it whole.
  function send(code) {
    share.text(code).catch(toastShareFailure);
    return true;
  }

  return {
    boleto,
    copyPix: handingOver(
      withPix(pix =>
        copyCode('pix', pix.offer.code, pixCaveats(pix.offer, pix.invoice)),
      ),
    ),
    sendPix: handingOver(withPix(({ offer }) => send(offer.code))),
    copyBoleto: handingOver(() =>
      copyCode('boleto', boleto.digits, boletoCaveats(boleto, invoice)),
    ),
    sendBoleto: handingOver(() => send(boleto.digits)),
    showQr: async () =>
      (await isSure()) && navigation.navigate('PixQr', { invoiceId }),
    downloadSlip: () => downloadSlip(invoice),
  };
}
