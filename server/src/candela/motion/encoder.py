"""H.264 encoding with the parameters that chat apps accept without re-encoding."""

from collections.abc import Iterable
from pathlib import Path

import av
from av.video.reformatter import VideoReformatter

from candela.motion.blend import RgbImage

FRAME_RATE = 30

# The H.273 code of BT.709 and FFmpeg's code of limited range. Players guess when these are unset.
BT709 = 1
LIMITED_RANGE = 1

X264_OPTIONS = {
    "profile": "main",
    "level": "4.0",
    "bf": "0",
    "crf": "20",
    # Nothing moves, so the motion search of the slower presets finds nothing.
    "preset": "superfast",
    # The macroblock tree, which this preset disables, spends bits on the frames that are held.
    "mbtree": "1",
    "rc-lookahead": "10",
    # Favours dark, flat areas, where a dim wall would otherwise show bands.
    "aq-mode": "autovariance-biased",
    # The rate cap keeps 8 seconds of any content under 16 MB: (8 s × 12 + 24) Mbit = 15 MB.
    "maxrate": "12M",
    "bufsize": "24M",
}


def encode_video(frames: Iterable[RgbImage], width: int, height: int, output_path: Path) -> None:
    """Write `frames` as an MP4 with its index at the front. `width` and `height` must be even."""
    with av.open(output_path, "w", format="mp4", options={"movflags": "+faststart"}) as container:
        stream = container.add_stream("libx264", rate=FRAME_RATE, options=X264_OPTIONS)
        context = stream.cctx
        context.width, context.height, context.pix_fmt = width, height, "yuv420p"
        context.colorspace = context.color_primaries = context.color_trc = BT709
        context.color_range = LIMITED_RANGE
        context.thread_type = "FRAME"

        reformatter = VideoReformatter()
        previous_frame = None
        for frame_index, frame in enumerate(frames):
            if frame is not previous_frame:
                yuv_frame = reformatter.reformat(
                    av.VideoFrame.from_numpy_buffer(frame, format="rgb24"),
                    format="yuv420p",
                    dst_colorspace="ITU709",
                    dst_color_range="MPEG",
                )
                previous_frame = frame
            yuv_frame.pts = frame_index
            container.mux(stream.encode(yuv_frame))
        container.mux(stream.encode())
