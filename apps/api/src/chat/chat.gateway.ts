import { SubscribeMessage, WebSocketGateway } from '@nestjs/websockets';
import { sendMessageSchema, type Acknowledgement, type Message } from '@toeboard/contracts';
import type { Socket } from 'socket.io';
import { requireGrant } from '../access/caller';
import { ChangeService } from '../change/change.service';
import { SocketAuthService } from '../realtime/socket-auth.service';
import { MessageService } from './message.service';

@WebSocketGateway()
export class ChatGateway {
  constructor(
    private readonly socketAuth: SocketAuthService,
    private readonly changes: ChangeService,
    private readonly messageService: MessageService,
  ) {}

  @SubscribeMessage('message:send')
  sendMessage(socket: Socket, payload: unknown): Promise<Acknowledgement<Message>> {
    return this.socketAuth.handleEvent(socket, async (caller) => {
      const grant = requireGrant(caller);
      await this.changes.enforceWriteLimit(caller);
      const input = sendMessageSchema.parse(payload);
      return this.changes.runUserChange(grant, (change) =>
        this.messageService.sendMessage(change, input),
      );
    });
  }
}
