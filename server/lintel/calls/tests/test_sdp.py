from lintel.calls.sip.sdp import normalize_h264_parameters, restore_h264_parameters

AUDIO = "m=audio 9 RTP/AVP 96\r\na=rtpmap:96 telephone-event/8000\r\na=fmtp:96 0-15\r\n"
VIDEO = "m=video 9 RTP/AVP 96\r\na=rtpmap:96 H264/90000\r\n"
INTERCOM_FMTP = "a=fmtp:96 packetization-mode=0;profile-level-id=4d0028\r\n"
WEBRTC_FMTP = "a=fmtp:96 profile-level-id=42e01f;packetization-mode=1\r\n"


def test_offer_gets_webrtc_parameters():
    assert normalize_h264_parameters(VIDEO + INTERCOM_FMTP) == VIDEO + WEBRTC_FMTP


def test_offer_without_fmtp_gets_webrtc_parameters():
    assert normalize_h264_parameters(VIDEO) == VIDEO + WEBRTC_FMTP


def test_audio_codec_with_same_payload_type_is_unchanged():
    assert normalize_h264_parameters(VIDEO + AUDIO) == VIDEO + WEBRTC_FMTP + AUDIO


def test_other_video_codec_is_unchanged():
    offer = "m=video 9 RTP/AVP 97\r\na=rtpmap:97 VP8/90000\r\na=fmtp:97 max-fs=3600\r\n"

    assert normalize_h264_parameters(offer) == offer


def test_answer_gets_intercom_parameters():
    answer = restore_h264_parameters(AUDIO + VIDEO + WEBRTC_FMTP, AUDIO + VIDEO + INTERCOM_FMTP)

    assert answer == AUDIO + VIDEO + INTERCOM_FMTP


def test_answer_has_no_fmtp_if_offer_had_none():
    assert restore_h264_parameters(VIDEO + WEBRTC_FMTP, VIDEO) == VIDEO
