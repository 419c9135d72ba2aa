import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';

import { selectAccountId } from '../../store/slices/sessionSlice';
import { ReorderScreen } from '../actual/ReorderScreen';
import { SignInScreen } from '../auth/SignInScreen';
import { PaywallScreen } from '../paywall/PaywallScreen';
import { PlacePickerScreen } from '../places/PlacePickerScreen';
import { PlacesScreen } from '../places/PlacesScreen';
import { ProjectScreen } from '../project/ProjectScreen';
import { SearchScreen } from '../search/SearchScreen';
import { TagsScreen } from '../tags/TagsScreen';
import { TaskDetailScreen } from '../tasks/TaskDetailScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator();

export function RootNavigator() {
  const isSignedIn = useSelector(selectAccountId) !== null;
  const isMotionReduced = useReducedMotion();
  const modalOptions = {
    animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
    gestureEnabled: false,
  };

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        cardStyle: { flex: 1 },
        // Not 'none': the stack then collapses a covered screen, and its list mounts every row.
        ...(isMotionReduced && { animation: 'fade' }),
      }}
    >
      {isSignedIn ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {/* The back swipe would take the pans that start at the canvas's leading edge. */}
          <Stack.Screen
            name="Project"
            component={ProjectScreen}
            getId={({ params }) => params.projectId}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen
            name="TaskDetail"
            component={TaskDetailScreen}
            getId={({ params }) => params.taskId}
          />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="Tags" component={TagsScreen} />
          <Stack.Screen name="Places" component={PlacesScreen} />
          <Stack.Screen name="PlacePicker" component={PlacePickerScreen} options={modalOptions} />
          <Stack.Screen name="Reorder" component={ReorderScreen} options={modalOptions} />
          <Stack.Screen name="Paywall" component={PaywallScreen} options={modalOptions} />
        </>
      ) : (
        <Stack.Screen name="SignIn" component={SignInScreen} />
      )}
    </Stack.Navigator>
  );
}
