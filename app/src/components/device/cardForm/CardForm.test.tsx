import {expect, jest, test} from '@jest/globals';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {CardForm} from './CardForm';

function show() {
  const onError = jest.fn();
  render(
    <CardForm
      url="https://pay.test/form"
      title="Card form"
      onError={onError}
    />,
  );
  return {form: screen.getByLabelText('Card form'), onError};
}

test("keeps none of the form's cookies, and gives it no bridge to the app", () => {
  const {props} = show().form;
  expect(props).toMatchObject({
    source: {uri: 'https://pay.test/form'},
    incognito: true,
  });
  expect(props.onMessage).toBeUndefined();
});

test.each([
  'error',
  'httpError',
  'renderProcessGone',
  'contentProcessDidTerminate',
])('reports %s', event => {
  const {form, onError} = show();
  fireEvent(form, event, {nativeEvent: {}});
  expect(onError.mock.calls).toEqual([[]]);
});
