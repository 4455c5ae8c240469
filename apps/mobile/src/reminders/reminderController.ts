import { createStore } from 'zustand/vanilla';
import type { CoreServices } from '../services/coreServices';
import type { CrashReporter } from '../services/crashReporter/crashReporter';
import type {
  NotificationEvent,
  NotificationPermission,
  Notifier,
} from '../services/notifier/notifier';
import type { Account } from '../session/account';
import { getSessionManager } from '../session/getSessionManager';
import type { SessionManager } from '../session/sessionManager';
import { handlePress, type ReminderIntent } from './handlePress';
import { buildRefusalNotice } from './notificationContent';
import {
  reconcileDisplayedNotifications,
  reconcilePendingNotifications,
  type ReminderSnapshot,
} from './reconcileNotifications';
import { readPlanContext, readReminderRecords } from './reminderRecords';
import { refreshExpiredPremium } from './refreshExpiredPremium';
import { subscribeToReminderTriggers } from './reminderTriggers';

export interface ReminderServices extends CoreServices {
  notifier: Notifier;
  crashReporter: CrashReporter;
}

export interface ReminderState {
  /** Null until it has been read. */
  permission: NotificationPermission | null;
  isRequestingPermission: boolean;
  /** Waits here until the signed-in screens are mounted. */
  intent: ReminderIntent | null;
}

/** Keeps the notifier in step with the records and handles its events, with or without screens. */
export class ReminderController {
  readonly state = createStore<ReminderState>(() => ({
    permission: null,
    isRequestingPermission: false,
    intent: null,
  }));
  private readonly manager: SessionManager;
  private lastPass: Promise<void> = Promise.resolve();
  private queuedPass: Promise<void> | null = null;
  private hasScheduled = false;

  constructor(private readonly services: ReminderServices) {
    this.manager = getSessionManager(services);
    this.manager.sessionEnds.subscribe(() => this.state.setState({ intent: null }));
    subscribeToReminderTriggers(this.manager, () => void this.reconcile());
    services.notifier.setEventListener((event) => this.handleEvent(event).catch(this.reportError));
    void this.reconcile();
  }

  /** Resolves after a pass that starts after this call. Passes never overlap and never reject. */
  reconcile(): Promise<void> {
    this.queuedPass ??= this.lastPass.then(() => {
      this.queuedPass = null;
      return this.runPass().catch(this.reportError);
    });
    this.lastPass = this.queuedPass;
    return this.lastPass;
  }

  /** Shows the system prompt if it has not been answered. Never rejects. */
  async requestPermission(): Promise<NotificationPermission> {
    this.state.setState({ isRequestingPermission: true });
    await this.services.notifier.requestPermission().catch(this.reportError);
    await this.reconcile();
    this.state.setState({ isRequestingPermission: false });
    return this.state.getState().permission ?? 'undetermined';
  }

  private readonly reportError = (error: unknown): void =>
    this.services.crashReporter.reportError(error);

  private async readSnapshot(): Promise<ReminderSnapshot | null> {
    const account = await this.manager.getReadyAccount();
    if (!account) {
      return null;
    }
    const now = this.services.clock.getNow();
    const records = readReminderRecords(
      account.records,
      readPlanContext(this.manager, account, now),
    );
    return { userId: account.user.getState().id, records, now };
  }

  private async runPass(): Promise<void> {
    const { notifier } = this.services;
    const permission = await notifier.getPermission();
    this.state.setState({ permission });
    const snapshot = await this.readSnapshot();
    // The records are unknown, not absent, so the pending reminders stay.
    if (this.manager.state.getState().session.status === 'storageError') {
      return;
    }
    // A force stop on Android clears the alarms, but notifee still lists them as pending.
    await reconcilePendingNotifications(
      notifier,
      permission === 'granted' ? snapshot : null,
      !this.hasScheduled,
    );
    this.hasScheduled = true;
    await reconcileDisplayedNotifications(notifier, snapshot);
  }

  /** A process without screens ends when this resolves, so it waits for storage and for sync. */
  private async handleEvent(event: NotificationEvent): Promise<void> {
    const account = await this.manager.getReadyAccount();
    if (account) {
      await refreshExpiredPremium(this.manager, account, this.services.clock.getNow());
      if (event.type !== 'delivered') {
        await this.applyPress(account, event);
      }
      await Promise.all([this.reconcile(), account.records.flushWrites(), account.sync.syncNow()]);
    }
    await this.reconcile();
  }

  private async applyPress(account: Account, event: NotificationEvent): Promise<void> {
    const { notifier, clock } = this.services;
    const intent = await handlePress(this.manager, account, event, clock.getNow());
    if (intent) {
      this.state.setState({ intent });
    }
    // `openApp` cannot succeed on every system, so a notice also leads to the explanation.
    if (intent?.type === 'explain' && event.type === 'actionPressed') {
      await notifier.displayNotification(
        buildRefusalNotice(event.notification, intent.refusal.habitId, clock.getNow()),
      );
      await notifier.openApp();
    }
  }
}
