import { z } from "zod";
import { ApiError, describeValidationError } from "../http/api-error.js";
import { recordFixes } from "../positions/position-sharing.js";
import { fixSchema } from "../positions/schemas.js";
import { closeWithError } from "./close-codes.js";

const MESSAGES_PER_WINDOW = 60;
const WINDOW_MS = 10_000;

const messageSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("ping") }),
  z.object({ type: z.literal("position"), position: fixSchema }),
]);

/** The access test checks that it covers each of these. */
export const CLIENT_MESSAGE_TYPES = messageSchema.options.map(
  (option) => option.shape.type.value,
);

function parseMessage(data) {
  try {
    return messageSchema.parse(JSON.parse(data));
  } catch (error) {
    const problem =
      error instanceof z.ZodError
        ? describeValidationError(error)
        : "The message must be JSON";
    throw new ApiError(400, "invalid_message", problem);
  }
}

/** Answers one socket's messages. A refused message gets an `error` event; a flood closes the socket. */
export function handleClientMessages(dependencies, subscription) {
  const { clock, logger } = dependencies;
  const { socket, mapId } = subscription;
  const sendEvent = (event) => socket.send(JSON.stringify(event));
  let rateWindow = { endsAt: 0, messageCount: 0 };

  function countMessage() {
    if (clock.now() >= rateWindow.endsAt)
      rateWindow = { endsAt: clock.now() + WINDOW_MS, messageCount: 0 };
    rateWindow.messageCount += 1;
    return rateWindow.messageCount;
  }

  async function handleMessage(message) {
    if (message.type === "ping")
      sendEvent({ type: "pong", serverTime: clock.now() });
    else
      await recordFixes(dependencies, {
        mapId,
        user: subscription.user,
        fixes: [message.position],
      });
  }

  function reportFailure(error) {
    if (error instanceof ApiError) {
      sendEvent({ type: "error", code: error.code, message: error.message });
      return;
    }
    logger.error({ err: error }, "socket message failed");
    closeWithError(socket, error);
  }

  socket.on("message", async (data) => {
    if (socket.readyState !== socket.OPEN) return;
    if (countMessage() > MESSAGES_PER_WINDOW) {
      closeWithError(
        socket,
        new ApiError(
          429,
          "rate_limited",
          `At most ${MESSAGES_PER_WINDOW} messages in ${WINDOW_MS} ms`,
        ),
      );
      return;
    }

    try {
      await handleMessage(parseMessage(data));
    } catch (error) {
      reportFailure(error);
    }
  });
}
