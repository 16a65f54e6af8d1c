/** One open draft, kept in step with the server and with other administrators' saves. */

import { type Api, ApiError } from "@wardwave/api";
import {
  blankDraft,
  type Draft,
  type DraftClash,
  type DraftSide,
  type DraftWording,
  draftBody,
  draftOfPosting,
  type Moment,
  mergeDrafts,
  planFromOutline,
  storedAlike,
} from "@wardwave/core";
import type { Posting, ShiftList } from "@wardwave/schemas";
import { createStore, type StoreApi } from "zustand/vanilla";

/** The draft as the server holds it, with the version of each list by id. */
export interface ServerCopy {
  draft: Draft;
  versions: Record<string, number>;
}

export interface DraftStart {
  draft: Draft;
  /** What the edits were made on top of. Null until the server has the draft. */
  base: ServerCopy | null;
  unsent: boolean;
}

export interface DraftState extends DraftStart {
  savedAt: number | null;
  /** Why the last save failed. */
  failure: unknown;
  /** Another administrator's changes were taken in, and the person has yet to acknowledge that. */
  merged: boolean;
  /** Another administrator's save that clashes with the edits. Nothing is sent until it is settled. */
  rival: (ServerCopy & { clashes: DraftClash[] }) | null;
  ended: { as: "published" | "deleted"; here: boolean } | null;
}

export function serverCopyOf(posting: Posting): ServerCopy {
  const versions = Object.fromEntries(posting.lists.map((list) => [list.id, list.version]));
  return { draft: draftOfPosting(posting), versions };
}

function refusedAs(error: unknown, ...codes: ApiError["code"][]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export class DraftSession {
  readonly store: StoreApi<DraftState>;
  wording: DraftWording;
  private readonly id: string;
  private readonly api: Api;
  private lastCall: Promise<unknown> = Promise.resolve();
  /** Saves whose reply was lost. The server may hold any of them, and none is a rival's. */
  private unanswered: Draft[] = [];

  constructor(api: Api, start: DraftStart, wording: DraftWording) {
    this.id = start.draft.id;
    this.api = api;
    this.wording = wording;
    this.store = createStore<DraftState>(() => ({
      ...start,
      savedAt: null,
      failure: null,
      merged: false,
      rival: null,
      ended: null,
    }));
  }

  get state(): DraftState {
    return this.store.getState();
  }

  edit(change: (draft: Draft) => Draft): void {
    const { draft, rival } = this.state;
    this.store.setState({ draft: change(draft), unsent: true });
    // The edit may have ended a clash, or begun another.
    if (rival) this.takeIn(rival);
  }

  /** Sends the edits if the server can store them. A failure is kept in the state. */
  save(): Promise<void> {
    return this.inTurn(() => this.send()).catch((failure) => this.store.setState({ failure }));
  }

  /** Reads the draft again if these lists show that it has changed elsewhere. */
  notice(lists: Pick<ShiftList, "id" | "version" | "status">[]): Promise<void> {
    return this.inTurn(async () => {
      const { base, rival, ended } = this.state;
      const known = (rival ?? base)?.versions ?? {};
      const same =
        lists.length === Object.keys(known).length &&
        lists.every((list) => list.status === "draft" && list.version === known[list.id]);
      if (!same && !ended) await this.catchUp();
    }).catch((failure) => this.store.setState({ failure }));
  }

  settleClashes(prefer: DraftSide): void {
    if (this.state.rival) this.takeIn(this.state.rival, prefer);
  }

  acknowledgeMerge(): void {
    this.store.setState({ merged: false });
  }

  /** Publishes exactly the draft that the person saw, or gives null if it has changed since. */
  publish(seen: Draft, now: Moment): Promise<Posting | null> {
    return this.inTurn(async () => {
      await this.send();
      const { draft, base, unsent, ended } = this.state;
      if (!base || unsent || ended || !storedAlike(draft, seen)) return null;
      const lists = draft.sections.map(({ id: ownId, hospital, plan }) => {
        // A hospital that was removed and added again keeps its first id on the server.
        const stored = base.draft.sections.find((section) => section.hospital.id === hospital.id);
        const id = stored?.id ?? ownId;
        return { id, version: base.versions[id], ...planFromOutline(plan, now) };
      });
      try {
        const posting = await this.api.publishPosting({ id: this.id, body: { lists } });
        this.store.setState({ ended: { as: "published", here: true } });
        return posting;
      } catch (error) {
        await this.catchUpAfter(error);
        return null;
      }
    });
  }

  /** Drops the edits, and deletes the draft from the server if it is still there. */
  discard(): Promise<void> {
    return this.inTurn(async () => {
      const { base, ended } = this.state;
      if (!ended && (base || this.unanswered.length > 0)) {
        await this.api.deleteDraft({ id: this.id }).catch((error) => {
          if (!refusedAs(error, "not_found")) throw error;
        });
      }
      this.store.setState({ unsent: false, ended: { as: "deleted", here: true } });
    });
  }

  private inTurn<Result>(call: () => Promise<Result>): Promise<Result> {
    const result = this.lastCall.then(call, call);
    this.lastCall = result;
    return result;
  }

  private async send(): Promise<void> {
    const { id, api } = this;
    const { draft, base, unsent, rival, ended } = this.state;
    const body = unsent && !rival && !ended && draftBody(draft);
    if (!body) return;
    try {
      const posting = await (base
        ? api.saveDraft({ id, body: { ...body, versions: base.versions } })
        : api.createPosting({ body: { ...body, id } }));
      const stored = serverCopyOf(posting);
      if (base || storedAlike(stored.draft, draft)) {
        this.unanswered = [];
        const unsent = this.state.draft !== draft;
        this.store.setState({ base: stored, unsent, savedAt: Date.now(), failure: null });
        return;
      }
      // A repeated create is answered with whatever the server already had.
      this.receive(posting);
    } catch (error) {
      if (refusedAs(error, "unreachable", "server_error")) this.unanswered.push(draft);
      await this.catchUpAfter(error);
    }
    await this.send();
  }

  /** Throws the error again unless a change made elsewhere explains it. */
  private async catchUpAfter(error: unknown): Promise<void> {
    if (!refusedAs(error, "stale", "not_open", "not_allowed")) throw error;
    const versions = JSON.stringify(this.state.base?.versions);
    await this.catchUp();
    const { base, rival, ended } = this.state;
    if (!rival && !ended && JSON.stringify(base?.versions) === versions) throw error;
  }

  private async catchUp(): Promise<void> {
    try {
      this.receive(await this.api.getPosting({ id: this.id }));
    } catch (error) {
      if (refusedAs(error, "not_found")) return;
      // A deleted draft leaves a posting in which nobody has a list.
      if (!refusedAs(error, "not_allowed")) throw error;
      this.store.setState({ rival: null, ended: { as: "deleted", here: false } });
    }
  }

  private receive(posting: Posting): void {
    const theirs = serverCopyOf(posting);
    if (posting.lists.some((list) => list.status !== "draft")) {
      this.store.setState({ rival: null, ended: { as: "published", here: false } });
    } else if (
      [this.state.draft, ...this.unanswered].some((own) => storedAlike(own, theirs.draft))
    ) {
      const unsent = !storedAlike(this.state.draft, theirs.draft);
      this.store.setState({ base: theirs, rival: null, unsent });
    } else {
      this.takeIn(theirs);
    }
  }

  /** With no side to prefer, a clash stops the merge and waits for the person. */
  private takeIn({ draft: theirs, versions }: ServerCopy, prefer?: DraftSide): void {
    const { draft: mine, base, merged } = this.state;
    const drafts = { base: base?.draft ?? blankDraft(this.id), mine, theirs };
    const { draft, clashes } = mergeDrafts(drafts, prefer ?? "mine", this.wording);
    if (clashes.length > 0 && !prefer) {
      this.store.setState({ rival: { draft: theirs, versions, clashes } });
      return;
    }
    this.store.setState({
      draft,
      base: { draft: theirs, versions },
      unsent: !storedAlike(draft, theirs),
      merged: !prefer && (merged || !storedAlike(drafts.base, theirs)),
      rival: null,
    });
  }
}
