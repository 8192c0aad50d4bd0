import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';

import { i18n } from '../../i18n';
import { FormScrollView } from './FormScrollView';
import { TextField } from './TextField';

const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');

beforeEach(() => {
  scrollTo.mockClear();
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
});

function setViewportHeight(height: number) {
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', {
    nativeEvent: { layout: { height } },
  });
}

function renderForm(field: { top: number; height: number }) {
  jest
    .spyOn(View.prototype, 'measureLayout')
    .mockImplementation((_parent, onSuccess) =>
      onSuccess(0, field.top, 300, field.height),
    );
  render(
    <I18nextProvider i18n={i18n}>
      <FormScrollView>
        <TextField label="Bio" value="" />
      </FormScrollView>
    </I18nextProvider>,
  );
  setViewportHeight(600);
}

function focusField() {
  fireEvent(screen.getByLabelText('Bio'), 'focus');
}

test('scrolls to the focused field when the keyboard shrinks the form', () => {
  renderForm({ top: 400, height: 100 });
  focusField();
  setViewportHeight(300);
  expect(scrollTo.mock.calls).toEqual([[{ y: 212 }]]);
});

test('keeps its position when the focused field is in view', () => {
  renderForm({ top: 100, height: 100 });
  focusField();
  setViewportHeight(300);
  expect(scrollTo).not.toHaveBeenCalled();
});

test('keeps its position when no field has the focus', () => {
  renderForm({ top: 400, height: 100 });
  setViewportHeight(300);
  expect(scrollTo).not.toHaveBeenCalled();
});

test('scrolls back to a focused field above the viewport', () => {
  renderForm({ top: 100, height: 100 });
  fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {
    nativeEvent: { contentOffset: { y: 150 } },
  });
  focusField();
  expect(scrollTo.mock.calls).toEqual([[{ y: 88 }]]);
});

test('shows the end of a field that is taller than the viewport', () => {
  renderForm({ top: 100, height: 250 });
  focusField();
  setViewportHeight(200);
  expect(scrollTo).toHaveBeenLastCalledWith({ y: 162 });
});
