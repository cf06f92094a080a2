import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ProgramEditorScreen } from '../../src/screens/ProgramEditorScreen.js';
import { serveDraft } from './program.js';
import { aRally, renderScreen } from './render.js';

/** The program editor on `draft`. Gives `served` of `serveDraft`, and `actions` of `renderScreen`. */
export async function renderEditor(draft, params) {
  const served = serveDraft(draft);
  const { actions } = await renderScreen(ProgramEditorScreen, { rally: aRally(), params });
  await screen.findByText('Add a stop');
  return { served, actions };
}

const pressOn = (element) => act(async () => fireEvent.press(element));

export const press = async (name) => pressOn(await screen.findByRole('button', { name }));

export const selectStop = (name) =>
  pressOn(screen.getAllByTestId('stop-name').find(({ props }) => props.children === name));

export const sheetClosed = () => waitFor(() => expect(screen.queryByLabelText('Close')).toBeNull());
