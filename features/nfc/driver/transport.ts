import type { Device } from '@/features/devices/types';
import type { Frame } from '@/features/imaging/types';
import { TimeoutError, withTimeout } from '@/utils/timing';
import { CastFailure, isFailure } from '../failure';
import type { Reply } from '../protocol/replies';
import type { UploadForm } from '../protocol/upload';
import type { CastTransport, Ending, Note, Progress, RadioChannel, RadioLink, Recognise, RedrawStore } from '../types';
import { CastLog } from './cast-log';
import type { CommandTime } from './command-time';
import { Conversation } from './conversation';
import { Identifier, type IdentifiedTag } from './identify';
import { Redraw } from './redraw';
import { afterApproval, afterDone, afterUnconfirmed, firstForm, redrawTimes } from './redraw-history';
import { TimeBudget, type TimeNeeded } from './time-budget';
import { preferredUpload, uploadsFor } from './upload-plan';

const UPLOAD_RESTARTS = 3;

const isRefusal = ({ status }: Reply): boolean => status === 'refused';

/** One cast leaves this for the next. */
export interface DriverMemory {
  commandTime: CommandTime;
  redraws: RedrawStore;
  /** It lists, in order, the forms of upload that each unit has refused since the app started. */
  refusedUploads: Map<string, UploadForm[]>;
}

/** Carries out one cast, over any link. */
export class TagTransport implements CastTransport {
  private readonly log = new CastLog();
  readonly note: Note = (event, error) => this.log.note(event, error);
  private readonly channel: RadioChannel;
  private readonly conversation: Conversation;
  private readonly identifier: Identifier;
  private readonly budget: TimeBudget | undefined;
  /** This cast does not try these again, on a new connection either. */
  private readonly refused = new Set<UploadForm | 'held'>();
  /** The tag has lost its place at these packets. Twice at the same one is no accident. */
  private restartedAt: number[] = [];
  private device!: IdentifiedTag;
  private redraw: Redraw | null = null;

  constructor(
    link: RadioLink,
    prompt: string,
    private readonly signal: AbortSignal,
    private readonly memory: DriverMemory,
  ) {
    this.channel = link.open(signal, this.note, prompt);
    this.conversation = new Conversation(this.channel, this.log, signal);
    this.identifier = new Identifier(this.conversation);
    this.budget = this.channel.systemSession && new TimeBudget(this.channel.systemSession);
  }

  async detect(timeoutMs: number, recognise: Recognise): Promise<Device> {
    const info = await withTimeout(timeoutMs, this.conversation.firstAnswer(), this.signal).catch((error: unknown) => {
      throw error instanceof TimeoutError ? new CastFailure('no-device') : error;
    });
    const { model, unitId } = (this.device = await this.identifier.identify(info, recognise));
    const { allowedMs } = redrawTimes(model, this.memory.redraws.read(this.device));
    this.note(`${model.modelId}, redraw allowed ${allowedMs} ms`);
    return { model, unitId };
  }

  async sendChunk(bytes: Uint8Array): Promise<boolean> {
    const reply = await this.conversation.ask(bytes, isRefusal);
    // The unlock is lost with the field, so a tag that is locked again has been away.
    if (reply.status === 'locked') throw new CastFailure('moved-away');
    if (isRefusal(reply)) throw new CastFailure('chunk-refused');
    return reply.status === 'ok';
  }

  async draw(frame: Frame, onProgress: (progress: Progress) => void): Promise<void> {
    const { commandTime, redraws, refusedUploads } = this.memory;
    const unit = `${frame.model.modelId} ${this.device.unitId}`;
    const refusals = refusedUploads.get(unit) ?? [];
    const untried = (await uploadsFor(frame, this.device.compression)).filter(({ form }) => !this.refused.has(form));
    const upload = preferredUpload(untried, refusals);
    if (!upload) {
      // Every form was refused, so the form was not the trouble.
      refusedUploads.delete(unit);
      throw new CastFailure('chunk-refused');
    }
    const commands = upload.commands();
    const history = redraws.read(this.device);
    const { allowedMs, expectedMs: redrawMs } = redrawTimes(frame.model, history);
    const report = (phase: Progress['phase'], sent: number): void =>
      onProgress({
        phase,
        // Bytes are counted evenly over the commands, so that they go at one rate however they compress.
        bytesSent: Math.round((frame.bytes.length * sent) / commands.length),
        untilRedrawMs: (commands.length - sent) * commandTime.ms,
        redrawMs,
        isRough: !commandTime.isMeasured && phase === 'transferring',
      });
    /** Finds time for the rest of the cast, and gives the form of refresh that the unit and that time allow. */
    const plan = (isUploaded: boolean): Redraw['form'] => {
      const isPolled = this.refused.has('held') || (history.form ?? firstForm(allowedMs, !!this.budget)) === 'polled';
      const expected = { uploadMs: commands.length * commandTime.ms, redrawMs };
      const wanted: TimeNeeded = { ...expected, isPolled };
      const listedMs = frame.model.refreshSeconds * 1000;
      const least = { uploadMs: commands.length * commandTime.bestMs, redrawMs: Math.min(redrawMs, listedMs) };
      const granted = this.budget?.findTimeFor([wanted, expected, least], isUploaded) ?? wanted;
      return granted.isPolled || this.refused.has('held') ? 'polled' : 'held';
    };

    const isTaken = await this.upload(commands, (sent) => {
      if (sent === 0) plan(false);
      report('transferring', sent);
    });
    if (!isTaken) {
      this.restartedAt = [];
      this.note(`${upload.form} upload refused`);
      this.refused.add(upload.form);
      refusedUploads.set(unit, [...refusals, upload.form]);
      return this.draw(frame, onProgress);
    }
    do {
      this.redraw = new Redraw(plan(true), allowedMs);
      report('refreshing', commands.length);
    } while (!(await this.refresh(this.redraw)));
  }

  hasStartedRedraw(): boolean {
    return this.redraw?.isRefused === false;
  }

  approveRedraw(): void {
    const { redraws } = this.memory;
    if (this.redraw) redraws.write(this.device, afterApproval(redraws.read(this.device), this.redraw));
  }

  show(text: string): void {
    this.channel.systemSession?.show(text);
  }

  details(): string {
    return this.log.finish();
  }

  close(ending: Ending): void {
    this.channel.close(ending, this.redraw?.drawingUntil ?? 0);
  }

  /** Returns false if the tag keeps refusing it. */
  private async upload(commands: Uint8Array[], onSent: (count: number) => void): Promise<boolean> {
    const { commandTime } = this.memory;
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
      const work = { uploadMs: commands.length * commandTime.ms, redrawMs: 0 };
      throw isFailure(error, 'time-limit') && !this.budget?.fitsNewSession(work) ? new CastFailure('too-long') : error;
    }
  }

  /** Returns false if the held form was refused, so that the polled one should follow. */
  private async refresh(redraw: Redraw): Promise<boolean> {
    const { redraws } = this.memory;
    const history = redraws.read(this.device);
    try {
      await redraw.run(this.conversation);
      redraws.write(this.device, afterDone(this.device.model, history, redraw));
      return true;
    } catch (error) {
      if (isFailure(error, 'unconfirmed', 'redraw-weak-contact', 'time-limit'))
        redraws.write(this.device, afterUnconfirmed(history, redraw));
      if (!isFailure(error, 'refresh-refused') || redraw.form === 'polled') throw error;
      this.refused.add('held');
      return false;
    }
  }
}
