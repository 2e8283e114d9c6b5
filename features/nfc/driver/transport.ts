import type { Device, DeviceModel } from '@/features/devices/types';
import type { Frame } from '@/features/imaging/types';
import { DeadlineError, within } from '@/utils/timing';
import { CastFailure, isFailure } from '../failure';
import type { Reply } from '../protocol/replies';
import type { UploadForm } from '../protocol/upload';
import type { CastTransport, Doubts, Ending, Note, Progress, RadioChannel, RadioLink, Search } from '../types';
import { CastLog } from './cast-log';
import type { CommandTime } from './command-time';
import { Conversation } from './conversation';
import { Identifier } from './identify';
import { listedMs, type Redraw, type Redraws } from './redraws';
import { TimeBudget } from './time-budget';
import { UnitHabits } from './unit-habits';
import { uploadsFor } from './upload-plan';

const UPLOAD_RESTARTS = 3;

const isRefusal = ({ status }: Reply): boolean => status === 'refused';

/** What one cast leaves for the next. */
export interface Experience {
  commandTime: CommandTime;
  redraws: Redraws;
  habitsByUnit: Map<string, UnitHabits>;
}

/** One cast, over any link. */
export class TagTransport implements CastTransport {
  private readonly log = new CastLog();
  readonly note: Note = (event, error) => this.log.note(event, error);
  private readonly channel: RadioChannel;
  private readonly tag: Conversation;
  private readonly identifier: Identifier;
  private readonly budget: TimeBudget | undefined;
  /** In this cast, which does not try them again, on a new connection either. */
  private readonly refused = new Set<UploadForm | 'held refresh'>();
  /** The packets at which the tag has lost its place. Twice at the same one is no accident. */
  private restartedAt: number[] = [];
  private compression = false;
  private habits = new UnitHabits();
  private redraw: Redraw | null = null;

  constructor(
    link: RadioLink,
    prompt: string,
    private readonly signal: AbortSignal,
    private readonly experience: Experience,
  ) {
    this.channel = link.open(signal, this.note, prompt);
    this.tag = new Conversation(this.channel, this.log, signal, () => experience.redraws.mayBeRunning());
    this.identifier = new Identifier(this.tag);
    this.budget = this.channel.systemSession && new TimeBudget(this.channel.systemSession);
  }

  async detect(timeoutMs: number, search: Search): Promise<Device> {
    const info = await within(timeoutMs, this.tag.firstAnswer(), this.signal).catch((error: unknown) => {
      throw error instanceof DeadlineError ? new CastFailure('no-device') : error;
    });
    const { model, unitId, compression } = await this.identifier.identify(info, search);
    const { habitsByUnit, redraws } = this.experience;
    const unit = `${model.modelId} ${unitId}`;
    this.compression = compression;
    this.habits = habitsByUnit.get(unit) ?? new UnitHabits();
    habitsByUnit.set(unit, this.habits);
    this.note(`${model.modelId}, redraw expected in ${redraws.expectedMs(model)} ms`);
    return { model, unitId };
  }

  async sendChunk(bytes: Uint8Array): Promise<boolean> {
    const reply = await this.tag.ask(bytes, isRefusal);
    // The unlock is lost with the field, so a tag that is locked again has been away.
    if (reply.status === 'locked') throw new CastFailure('moved-away');
    if (isRefusal(reply)) throw new CastFailure('chunk-refused');
    return reply.status === 'ok';
  }

  async draw(frame: Frame, onProgress: (progress: Progress) => void): Promise<void> {
    const { commandTime, redraws } = this.experience;
    const { model } = frame;
    const untried = (await uploadsFor(frame, this.compression)).filter(({ form }) => !this.refused.has(form));
    const upload = this.habits.likeliest(untried);
    if (!upload) {
      // Then the form was not the trouble.
      this.habits.refusedForms = [];
      throw new CastFailure('chunk-refused');
    }
    const commands = upload.commands();
    const redrawMs = redraws.expectedMs(model);
    const report = (phase: Progress['phase'], sent: number, waitMs = 0): void =>
      onProgress({
        phase,
        // Counted evenly over the commands, so that they go at one rate however they compress.
        bytesSent: Math.round((frame.bytes.length * sent) / commands.length),
        untilRedrawMs: waitMs + (commands.length - sent) * commandTime.ms,
        redrawMs,
        isRough: !commandTime.isMeasured && phase === 'transferring',
      });
    const admit = (isUploaded: boolean): void =>
      this.budget?.admit(
        { uploadMs: commands.length * commandTime.ms, redrawMs },
        { uploadMs: commands.length * commandTime.bestMs, redrawMs: Math.min(redrawMs, listedMs(model)) },
        isUploaded,
      );

    await redraws.outwait(this.tag, (msLeft) => report('outwaiting', 0, msLeft));
    const isTaken = await this.upload(commands, (sent) => {
      if (sent === 0) admit(false);
      report('transferring', sent);
    });
    if (!isTaken) {
      this.restartedAt = [];
      this.note(`${upload.form} upload refused`);
      this.refused.add(upload.form);
      this.habits.refusedForms.push(upload.form);
      return this.draw(frame, onProgress);
    }
    admit(true);
    await this.refresh(model, () => report('refreshing', commands.length));
  }

  doubts(): Doubts | null {
    return this.redraw && !this.redraw.watch.isRefused ? this.redraw.watch.doubts : null;
  }

  vouch(): void {
    if (this.redraw) this.experience.redraws.learnFrom(this.redraw);
  }

  show(text: string): void {
    this.channel.systemSession?.show(text);
  }

  details(): string {
    return this.log.finish();
  }

  close(ending: Ending): void {
    this.channel.close(ending);
  }

  /** False if the tag keeps refusing it. */
  private async upload(commands: Uint8Array[], onSent: (count: number) => void): Promise<boolean> {
    const { commandTime } = this.experience;
    commandTime.startUpload();
    try {
      for (let sent = 0; sent < commands.length;) {
        onSent(sent);
        const sentAt = performance.now();
        const isTaken = await this.sendChunk(commands[sent]);
        commandTime.add(performance.now() - sentAt);
        if (!isTaken && (this.restartedAt.includes(sent) || this.restartedAt.push(sent) > UPLOAD_RESTARTS))
          return false;
        sent = isTaken ? sent + 1 : 0;
      }
      return true;
    } catch (error) {
      if (isFailure(error, 'chunk-refused')) return false;
      const isHopeless = isFailure(error, 'time-limit') && this.budget?.isTooLong(commands.length * commandTime.ms);
      throw isHopeless ? new CastFailure('too-long') : error;
    }
  }

  private async refresh(model: DeviceModel, onStart: () => void): Promise<void> {
    const { habits } = this;
    const { redraws } = this.experience;
    const session = this.refused.has('held refresh') ? undefined : this.channel.systemSession;
    const isHeld = !!session && redraws.isBetterHeld(model, habits, session.timeLeft().contactMs);
    onStart();
    this.redraw = { model, habits, isHeld, watch: redraws.watchFor(model) };
    const verdict = await redraws.run(this.tag, this.redraw);
    if (verdict === 'done') return;
    if (verdict !== 'refresh-failed' || !isHeld) throw new CastFailure(verdict);
    this.refused.add('held refresh');
    this.budget?.makeRoomToPoll(redraws.expectedMs(model));
    return this.refresh(model, onStart);
  }
}
