import { api } from '../api/api';
import { isSavedAnswer } from '../api/savedQuery';
import { contractFolder } from './contractKey';
import { savedDataChanged } from './device';
import { linksRecord, removeFolder } from './links';
import { recordsSet } from './records';

const folderOf = key => /^contracts\/[^/]+\//.exec(key)?.[0];

/** Reads what the phone saved into the store. */
export const restore =
  () =>
  async (dispatch, getState, { archive }) => {
    const entries = await archive.readAll().catch(() => null);
    // Carrying on would look like a sign-out, and hand the tokens back.
    if (!entries || archive.faultOf(linksRecord.key)) {
      dispatch(savedDataChanged('unreadable'));
      return;
    }

    const linked = new Set(entries[linksRecord.key]?.all.map(contractFolder));
    const leftovers = new Set();
    const answers = [];
    const records = {};
    for (const [key, value] of Object.entries(entries)) {
      const folder = folderOf(key);
      if (folder && !linked.has(folder)) {
        leftovers.add(folder);
      } else if (isSavedAnswer(key)) {
        answers.push(value);
      } else {
        records[key] = value;
      }
    }

    dispatch(api.util.upsertQueryEntries(answers));
    dispatch(recordsSet(records));
    dispatch(savedDataChanged('ready'));
    await Promise.all(
      [...leftovers].map(folder => dispatch(removeFolder(folder))),
    );
  };

/** The way out when saved data stays unreadable: as after a fresh install. */
export const startOver = () => async dispatch => {
  await dispatch(removeFolder(''));
  await dispatch(restore());
};
