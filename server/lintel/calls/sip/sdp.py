"""Hides differences in H.264 parameters between an intercom and a phone.

Either side drops the video stream unless the other repeats its profile and packetization mode,
although both decoders accept the other's stream.
"""

import re
from collections.abc import Callable

WEBRTC_H264_PARAMETERS = "profile-level-id=42e01f;packetization-mode=1"
H264_RTPMAP_PATTERN = re.compile(r"^a=rtpmap:(\d+) H264/.*\n", re.MULTILINE | re.IGNORECASE)
VIDEO_SECTION_PATTERN = re.compile(r"^m=video .*\n(?:(?!m=).*\n)*", re.MULTILINE)


def normalize_h264_parameters(offer_sdp: str) -> str:
    return replace_h264_fmtp(
        offer_sdp, lambda payload_type: f"a=fmtp:{payload_type} {WEBRTC_H264_PARAMETERS}\r\n"
    )


def restore_h264_parameters(answer_sdp: str, original_offer_sdp: str) -> str:
    offered_video = "".join(VIDEO_SECTION_PATTERN.findall(original_offer_sdp))
    return replace_h264_fmtp(
        answer_sdp, lambda payload_type: find_fmtp_line(offered_video, payload_type)
    )


def replace_h264_fmtp(sdp: str, build_fmtp_line: Callable[[str], str]) -> str:
    # A payload type is unique only within its media section.
    def replace_in_section(section_match: re.Match[str]) -> str:
        section = section_match[0]
        for payload_type in set(H264_RTPMAP_PATTERN.findall(section)):
            section = section.replace(find_fmtp_line(section, payload_type), "")
        return H264_RTPMAP_PATTERN.sub(
            lambda rtpmap: rtpmap[0] + build_fmtp_line(rtpmap[1]), section
        )

    return VIDEO_SECTION_PATTERN.sub(replace_in_section, sdp)


def find_fmtp_line(section: str, payload_type: str) -> str:
    """Return the fmtp line of `payload_type` with its line break, or the empty string."""
    match = re.search(rf"^a=fmtp:{payload_type} .*\n", section, re.MULTILINE)
    return match[0] if match else ""
