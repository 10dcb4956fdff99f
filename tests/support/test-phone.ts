import { randomUUID } from 'node:crypto';

import { createFakePushGateway } from '@/dev/push.fake';
import type { SeedAccount } from '@/dev/seed/create-account';
import { AuthSession } from '@/lib/account/auth-session';
import { profileCollection } from '@/lib/account/profile-collection';
import { itemsCollection, slotsCollection } from '@/lib/planner/collections';
import { createItemEdit, deleteItemEdit, updateItemEdit } from '@/lib/planner/item-edits';
import { buildItemPatch, type ItemChanges } from '@/lib/planner/patches';
import type { PlannerItem, ReviewSession, ReviewSessionPatch } from '@/lib/planner/planner-types';
import { computeReviewSessions } from '@/lib/planner/review-schedule';
import { readScheduleContext } from '@/lib/planner/schedule-context';
import { updateSessionEdit } from '@/lib/planner/session-edits';
import { startReminderSync, type ReminderSync } from '@/lib/reminders/reminder-sync';
import type { AccountStore } from '@/lib/sync/account-store';

import { createMemoryStorage, createMemoryTokenStore } from './memory-stores';
import { createTestNetwork, type NetworkMode } from './test-network';

/** The app's data layer without its screens. It is offline except while it signs in or syncs. */
export class TestPhone {
  readonly pushGateway = createFakePushGateway();
  /** How far the phone's clock is ahead of the server's. */
  clockOffsetMs = 0;

  private readonly network = createTestNetwork();
  private readonly storage = createMemoryStorage();
  private readonly tokenStore = createMemoryTokenStore();
  private authSession!: AuthSession;
  private reminderSync!: ReminderSync;

  private constructor(private readonly student: SeedAccount) {}

  /** Returns a phone that is signed in and up to date. Call `stop` at the end of the test. */
  static async create(student: SeedAccount): Promise<TestPhone> {
    const phone = new TestPhone(student);
    await phone.start();
    await phone.signIn();
    await phone.sync();
    return phone;
  }

  getCurrentTime = (): Date => new Date(Date.now() + this.clockOffsetMs);

  get isSignedIn(): boolean {
    return this.authSession.getState().status === 'signedIn';
  }

  get account(): AccountStore {
    const state = this.authSession.getState();
    if (state.status !== 'signedIn') throw new Error(`the phone is ${state.status}`);
    return state.account;
  }

  /** The items as the screens show them. */
  get items(): PlannerItem[] {
    return this.isSignedIn ? (this.account.readCollection(itemsCollection) ?? []) : [];
  }

  async stop(): Promise<void> {
    this.reminderSync.stop();
    if (this.isSignedIn) await this.account.editQueue.close();
  }

  async restart(): Promise<void> {
    await this.stop();
    await this.start();
  }

  signIn(): Promise<void> {
    const { profile, password } = this.student;
    return this.runWithNetwork('online', () =>
      this.authSession.signIn({ login: profile.login, password }),
    );
  }

  signOut(): Promise<void> {
    return this.authSession.signOut();
  }

  /** Ends the session on the server only, as a password reset does. */
  revokeToken(): Promise<void> {
    return this.runWithNetwork('online', () => this.account.api.request('post', '/auth/logout'));
  }

  sendEdits(mode: NetworkMode = 'online'): Promise<void> {
    return this.runWithNetwork(mode, () => this.account.editQueue.flushEditQueue());
  }

  async sync(): Promise<void> {
    await this.sendEdits();
    const { cache } = this.account;
    await this.runWithNetwork('online', () =>
      Promise.all([
        cache.fetchCollection(profileCollection),
        cache.fetchCollection(itemsCollection),
        cache.fetchCollection(slotsCollection),
      ]),
    );
  }

  async addTest(dueDate: string): Promise<void> {
    const fields = { type: 'test', subject: 'SVT', title: 'Les volcans', done: false } as const;
    const item = { ...fields, id: randomUUID(), due_date: dueDate };
    const planned_sessions = computeReviewSessions(item, this.readScheduleContext());
    await this.account.editQueue.enqueueEdit(createItemEdit, { ...item, planned_sessions });
  }

  async updateItem(item: PlannerItem, changes: ItemChanges): Promise<void> {
    const patch = buildItemPatch(item, changes, this.readScheduleContext());
    if (patch) await this.account.editQueue.enqueueEdit(updateItemEdit, { id: item.id, patch });
  }

  async deleteItem({ id }: PlannerItem): Promise<void> {
    await this.account.editQueue.enqueueEdit(deleteItemEdit, { id });
  }

  async updateSession({ id, test_id }: ReviewSession, patch: ReviewSessionPatch): Promise<void> {
    await this.account.editQueue.enqueueEdit(updateSessionEdit, { id, testId: test_id, patch });
  }

  private async start(): Promise<void> {
    this.network.mode = 'offline';
    this.authSession = new AuthSession({
      httpClient: this.network.httpClient,
      storage: this.storage,
      tokenStore: this.tokenStore,
      createId: randomUUID,
      getCurrentTime: this.getCurrentTime,
    });
    this.reminderSync = startReminderSync(this.authSession, this.pushGateway, this.getCurrentTime);
    await this.authSession.restore();
  }

  private readScheduleContext() {
    return readScheduleContext(this.account, this.getCurrentTime(), randomUUID);
  }

  private async runWithNetwork(mode: NetworkMode, action: () => Promise<unknown>): Promise<void> {
    this.network.mode = mode;
    try {
      await action();
    } finally {
      this.network.mode = 'offline';
    }
  }
}
