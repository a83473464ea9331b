import { z } from "zod";

export const idSchema = z.string().min(1).max(64);
export const dateTimeSchema = z.iso.datetime({ offset: true });
export const localDateSchema = z.iso.date();
export const hexColorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);

/** A file name in the photo directory. It cannot contain a path separator or start with a dot. */
export const photoFileNameSchema = z.string().regex(/^[\w-][\w.-]{0,99}$/);
