import { noop } from 'es-toolkit';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export function feelKey(): void {
	selectionAsync().catch(noop);
}

export function feelRefusal(): void {
	notificationAsync(NotificationFeedbackType.Error).catch(noop);
}
