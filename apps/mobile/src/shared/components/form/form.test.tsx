import { screen, userEvent } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { useForm } from 'react-hook-form';

import { Button, Screen } from '@/shared/components/ui';
import { pressControl } from '@/testing/press-control';
import { renderRoutes } from '@/testing/render-routes';

import { FormError, SelectField, TextField, useServerErrors, useUnsavedChangesGuard } from '.';

const CITIES = [
  { value: 'BOG', label: 'Bogotá' },
  { value: 'LON', label: 'London' },
];

function ExampleForm({ serverError }: { serverError?: object }) {
  const form = useForm({ defaultValues: { name: '', city: '' } });
  const showServerError = useServerErrors(form);
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);

  function saveForm() {
    if (serverError) {
      showServerError(serverError, { fields: { nameTaken: { name: 'name', message: 'In use' } } });
      return;
    }
    allowLeaving();
    router.back();
  }

  return (
    <Screen title="Example">
      <TextField control={form.control} name="name" label="Name" />
      <SelectField control={form.control} name="city" label="City" options={CITIES} isSearchable />
      <FormError message={form.formState.errors.root?.message} />
      <Button label="Save" onPress={saveForm} />
    </Screen>
  );
}

async function openChangedForm(serverError?: object) {
  const routes = {
    _layout: () => <Stack screenOptions={{ headerShown: false }} />,
    index: () => <Button label="Open" onPress={() => router.push('/form')} />,
    form: () => <ExampleForm serverError={serverError} />,
  };
  await renderRoutes(routes, {});
  await pressControl('Open');
  await userEvent.paste(screen.getByLabelText('Name'), 'Aurora');
}

describe('unsaved changes', () => {
  test('Keep editing keeps the input', async () => {
    await openChangedForm();
    await pressControl('Back');

    await pressControl('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Aurora');
  });

  test('Discard leaves the form', async () => {
    await openChangedForm();
    await pressControl('Back');

    await pressControl('Discard');

    expect(screen).toHavePathname('/');
  });

  test('leaving after a save asks nothing', async () => {
    await openChangedForm();

    await pressControl('Save');

    expect(screen).toHavePathname('/');
  });
});

describe('server errors', () => {
  const apiError = { status: 422, code: 'invalidInput', message: '', fieldErrors: [], body: null };

  test.each([
    ['a mapped code', { status: 409, code: 'nameTaken' }, 'In use'],
    [
      'a field error',
      { fieldErrors: [{ field: 'name', code: 'tooLong', message: '' }] },
      'Check this value',
    ],
  ])('%s is shown on its field', async (_description, overrides, expectedMessage) => {
    await openChangedForm({ ...apiError, ...overrides });

    await pressControl('Save');

    expect(screen.getByHintText(expectedMessage)).toBe(screen.getByLabelText('Name'));
  });

  test('an error for a field that the form lacks is shown for the whole form', async () => {
    await openChangedForm({
      ...apiError,
      fieldErrors: [{ field: 'other', code: 'missing', message: '' }],
    });

    await pressControl('Save');

    expect(screen.getByText(/Some values were not accepted/)).toBeOnTheScreen();
  });
});

test('the search of a select ignores case and accents', async () => {
  await openChangedForm();
  await pressControl('City');
  await userEvent.paste(screen.getByLabelText('Search'), 'BOGOTA');

  await userEvent.press(screen.getByRole('radio'));

  expect(screen.getByRole('button', { name: 'City' })).toHaveTextContent('Bogotá');
});
