import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useDeviceServices } from "@/device/services";
import { storeUser } from "./account";
import { buildApiUrl, buildRequestHeaders, sendRequest } from "./client";
import type { ImageUpload, Team, User } from "./schema";
import { invalidateTeams } from "./teams";

const UPLOAD_TIMEOUT_MS = 60_000;

/** `uploadProgress` is the sent fraction during an upload, and undefined otherwise. */
type ImageMutation<Data, Variables> = UseMutationResult<Data, Error, Variables> & {
  uploadProgress?: number;
};

interface UploadOptions {
  body: ImageUpload;
  fetch: (request: Request) => Promise<Response>;
}

interface Uploader {
  /** Returns the openapi-fetch options that send `imageUri` through the device. */
  buildUploadOptions: (imageUri: string) => UploadOptions;
  uploadProgress?: number;
}

/** Returns the absolute URL of a `logoUrl` or an `avatarUrl`. */
export const buildImageUri = (imageUrl: string | undefined): string | undefined =>
  imageUrl && buildApiUrl(imageUrl);

const useUploader = (): Uploader => {
  const { imagePicker } = useDeviceServices();
  const [uploadProgress, setUploadProgress] = useState<number>();

  const buildUploadOptions = (imageUri: string): UploadOptions => ({
    body: { image: imageUri },
    fetch: async ({ url, signal }) => {
      setUploadProgress(0);
      const { status, body } = await imagePicker
        .uploadImage({
          imageUri,
          url,
          signal,
          fieldName: "image",
          headers: buildRequestHeaders(),
          onProgress: setUploadProgress,
        })
        .finally(() => setUploadProgress(undefined));
      return new Response(body, { status });
    },
  });

  return { buildUploadOptions, uploadProgress };
};

/** Uploads `imageUri` as the logo, or deletes the logo when it is null. */
export const useSetTeamLogo = (): ImageMutation<
  Team,
  { teamId: string; imageUri: string | null }
> => {
  const { buildUploadOptions, uploadProgress } = useUploader();
  const mutation = useMutation({
    mutationFn: ({ teamId, imageUri }: { teamId: string; imageUri: string | null }) => {
      const params = { path: { teamId } };
      return sendRequest(
        (client) =>
          imageUri
            ? client.PUT("/teams/{teamId}/logo", { params, ...buildUploadOptions(imageUri) })
            : client.DELETE("/teams/{teamId}/logo", { params }),
        UPLOAD_TIMEOUT_MS,
      );
    },
    onSuccess: invalidateTeams,
  });
  return { ...mutation, uploadProgress };
};

/** Uploads an image URI as the avatar, or deletes the avatar when given null. */
export const useSetAvatar = (): ImageMutation<User, string | null> => {
  const { buildUploadOptions, uploadProgress } = useUploader();
  const mutation = useMutation({
    mutationFn: (imageUri: string | null) =>
      sendRequest(
        (client) =>
          imageUri
            ? client.PUT("/me/avatar", { ...buildUploadOptions(imageUri) })
            : client.DELETE("/me/avatar"),
        UPLOAD_TIMEOUT_MS,
      ),
    onSuccess: (user) => {
      storeUser(user);
      void invalidateTeams();
    },
  });
  return { ...mutation, uploadProgress };
};
