import { useIsMutating, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import type { MotionApi, MotionJob } from "@/api/motion";
import { useApi } from "@/services";
import { isJobActive } from "../lib/jobs";

const JOBS_KEY = ["motion", "jobs"];
const UPLOAD_KEY = ["motion", "upload"];
const POLL_INTERVAL_MS = 2000;

export function useMotionJobs() {
  const { motion } = useApi();
  return useQuery({
    queryKey: JOBS_KEY,
    queryFn: () => motion.listJobs(),
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data?.some(isJobActive) ? POLL_INTERVAL_MS : false),
  });
}

function useUpdateJobs() {
  const queryClient = useQueryClient();
  return async (update: (jobs: MotionJob[]) => MotionJob[]): Promise<void> => {
    // A poll that is in flight would overwrite the update with an older list.
    await queryClient.cancelQueries({ queryKey: JOBS_KEY });
    queryClient.setQueryData<MotionJob[]>(JOBS_KEY, (jobs = []) => update(jobs));
  };
}

export function useJobActions(jobId: string) {
  const { motion } = useApi();
  const updateJobs = useUpdateJobs();
  return {
    async retryJob(): Promise<void> {
      const retried = await motion.retryJob(jobId);
      await updateJobs((jobs) => jobs.map((job) => (job.id === jobId ? retried : job)));
    },
    async deleteJob(): Promise<void> {
      await motion.deleteJob(jobId);
      await updateJobs((jobs) => jobs.filter((job) => job.id !== jobId));
    },
  };
}

interface UploadVariables {
  request: Parameters<MotionApi["createJob"]>[0];
  onCreated: (jobId: string) => Promise<void>;
}

/** Uploads the frames. The upload continues, and stays visible here, after the screen closes. */
export function useCreateJob() {
  const { motion } = useApi();
  const updateJobs = useUpdateJobs();
  const [uploadFraction, setUploadFraction] = useState(0);
  const isUploading = useIsMutating({ mutationKey: UPLOAD_KEY }) > 0;
  const { mutateAsync, error, reset } = useMutation({
    mutationKey: UPLOAD_KEY,
    networkMode: "always",
    async mutationFn({ request, onCreated }: UploadVariables) {
      setUploadFraction(0);
      const created = await motion.createJob(request, { onProgress: setUploadFraction });
      await updateJobs((jobs) => [created, ...jobs.filter((job) => job.id !== created.id)]);
      await onCreated(created.id);
    },
  });
  return {
    /** Never rejects: a failure is returned as `error`. */
    createJob: (variables: UploadVariables) => mutateAsync(variables).catch(() => undefined),
    isUploading,
    uploadFraction,
    error,
    clearError: reset,
  };
}
