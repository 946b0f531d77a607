import { pino, type DestinationStream, type Logger } from 'pino';

// Drivers attach query parameters and recipients to an error as properties and as its message.
// Only the type, the code and the stack frames are free of user data.
function serializeError(error: NodeJS.ErrnoException): object {
  const stackFrames = error.stack?.slice(String(error).length).trim();
  return { type: error.name, code: error.code, stackFrames };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
