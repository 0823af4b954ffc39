package customer

type Handler struct{ Service *Service }
