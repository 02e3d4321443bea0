import { useSelector } from 'react-redux';
import { useLink } from '../../store/ActiveContract';
import { selectLinks } from '../../store/links';
import { contractName } from '../../utils/names';

/** The contract's name, for screens that pay or change something. Undefined when it is the only one. */
export const useContractName = () =>
  contractName(useLink(), useSelector(selectLinks));
