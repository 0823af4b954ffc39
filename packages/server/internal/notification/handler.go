package notification

type Handler struct{ Service *Service }
