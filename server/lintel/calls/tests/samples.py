OFFER_SDP = "v=0\r\ns=offer\r\n"
ANSWER_SDP = "v=0\r\ns=answer\r\n"
CANDIDATE_LINE = "candidate:1 1 udp 2130706431 127.0.0.1 50000 typ host"
CANDIDATE_PAYLOAD = {"candidate": CANDIDATE_LINE, "sdpMid": "0", "sdpMLineIndex": 0}
CANDIDATE_VALUES = {"candidate": CANDIDATE_LINE, "sdp_mid": "0", "sdp_m_line_index": 0}
