{% extends "portal/base.html" %}
{% load i18n %}
{% block title %}{% translate "Visitor pass" %}{% endblock %}
{% block subtitle %}{% translate "Visitor pass" %}{% endblock %}
{% block content %}{% include "portal/includes/pass_card.html" %}{% endblock %}
