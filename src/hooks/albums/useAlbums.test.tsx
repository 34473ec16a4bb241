import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';

import { Phone } from '@/device/standIn/Phone';
import { standInDevice } from '@/device/standIn/standInDevice';
import { ServicesContext } from '@/providers/servicesContext';

import { useAlbums } from './useAlbums';

const Tab = createBottomTabNavigator();
const Nothing = () => null;

function Albums() {
  useAlbums();
  return null;
}

test('folders are read afresh once after each return to the app, and only when Albums shows', () => {
  const phone = new Phone({ rows: [] });
  const reload = jest.fn();
  const tabs = createNavigationContainerRef();
  render(
    <ServicesContext value={{ device: standInDevice(phone), library: { reload } }}>
      <NavigationContainer ref={tabs}>
        <Tab.Navigator tabBar={Nothing} screenOptions={{ headerShown: false }}>
          <Tab.Screen name="Albums" component={Albums} />
          <Tab.Screen name="Other" component={Nothing} />
        </Tab.Navigator>
      </NavigationContainer>
    </ServicesContext>,
  );
  const reloadsAfter = (step) => {
    reload.mockClear();
    act(() =>
      step === 'leave and return' ? [false, true].forEach((on) => phone.setInFront(on)) : tabs.navigate(step),
    );
    return reload.mock.calls.length;
  };

  expect(reload.mock.calls).toEqual([[{ freshFolders: true }]]);
  expect(['Other', 'Albums'].map(reloadsAfter)).toEqual([0, 0]);
  expect(['Other', 'leave and return', 'Albums'].map(reloadsAfter)).toEqual([0, 0, 1]);
  expect(reloadsAfter('leave and return')).toBe(1);
});
