{% extends "auth/layout.html" %}
{% import "auth/forms.html" as forms %}

{% block title %}{{ _("Sign in") }}{% endblock %}

{% block content %}
<form method="post" action="/auth/authorize?{{ query }}" novalidate>
  {{ forms.render_form_error(error) }}
  {{ forms.render_email_field(email, error) }}
  {{ forms.render_field("password", _("Password"), error, type="password", autocomplete="current-password") }}
  <button class="button" type="submit">{{ _("Sign in") }}</button>
</form>
<a class="link" href="/auth/forgot-password?{{ query }}">{{ _("Forgot your password?") }}</a>
{% endblock %}

{% block footer %}{{ _("No account yet? Ask at your branch's front desk.") }}{% endblock %}
