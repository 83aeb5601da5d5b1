import type { z } from "zod";

interface OperatorCommand<Arguments> {
  usage: string;
  argumentsSchema: z.ZodType<Arguments>;
  /** Resolves to the line that reports success. */
  execute(commandArguments: Arguments): Promise<string>;
}

/** Invalid arguments and failures print one message and end with exit code 1. */
export async function runOperatorCommand<Arguments>(
  command: OperatorCommand<Arguments>,
): Promise<void> {
  try {
    const result = command.argumentsSchema.safeParse(process.argv.slice(2));
    if (!result.success) throw new Error(`usage: ${command.usage}`);
    console.log(await command.execute(result.data));
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
