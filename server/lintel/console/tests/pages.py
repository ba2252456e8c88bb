"""Helpers that drive console pages through Django's test client."""

from django.contrib.messages import get_messages
from django.test import Client


def create_console_client(user):
    client = Client()
    client.force_login(user)
    return client


def get_form_errors(response):
    return response.context["adminform"].form.errors


def list_messages(response):
    return [str(message) for message in get_messages(response.wsgi_request)]


def list_rows(response):
    return list(response.context["cl"].result_list)
