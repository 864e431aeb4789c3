import { NavigationContainer, useNavigation } from '@react-navigation/native'
import { createStackNavigator } from '@react-navigation/stack'
import { render, screen } from '@testing-library/react-native'
import { Button, Header, Text, useDiscardGuard } from '..'
import { pressButton } from '../../testing/interactions'

const Stack = createStackNavigator()

function ListScreen() {
  return <Text>People</Text>
}

function EditedFormScreen() {
  const navigation = useNavigation()
  const { discardSheet, disableGuard } = useDiscardGuard(true)
  function saveForm() {
    disableGuard()
    navigation.goBack()
  }
  return (
    <>
      <Header title="Edit" />
      <Button label="Save" onPress={saveForm} />
      {discardSheet}
    </>
  )
}

function renderEditedForm() {
  render(
    <NavigationContainer initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}>
      <Stack.Navigator screenOptions={{ animation: 'none', headerShown: false }}>
        <Stack.Screen name="List" component={ListScreen} />
        <Stack.Screen name="Form" component={EditedFormScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  )
}

test('Keep editing stays on the form', async () => {
  renderEditedForm()

  await pressButton('Back')
  await pressButton('Keep editing')

  expect(screen.getByRole('button', { name: 'Save' })).toBeVisible()
})

test('Discard leaves the form', async () => {
  renderEditedForm()

  await pressButton('Back')
  await pressButton('Discard')

  expect(await screen.findByText('People')).toBeOnTheScreen()
})

test('a saved form closes without a question', async () => {
  renderEditedForm()

  await pressButton('Save')

  expect(await screen.findByText('People')).toBeOnTheScreen()
})
