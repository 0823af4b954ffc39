package main

import (
	"context"
	"errors"
	"flag"
	"fmt"

	"gorm.io/gorm"

	"porteira/server/internal/apierror"
	"porteira/server/internal/app"
	"porteira/server/internal/backoffice"
	"porteira/server/internal/staff"
)

func runInviteStaff(ctx context.Context, arguments []string) error {
	flags := flag.NewFlagSet("invite-staff", flag.ExitOnError)
	name := flags.String("name", "", "the member's name")
	email := flags.String("email", "", "the member's e-mail address")
	role := flags.String("role", "", "advisor, operator or administrator")
	if err := flags.Parse(arguments); err != nil {
		return err
	}

	return runWithApp(ctx, func(application *app.App, config app.Config) error {
		var invitation string
		err := application.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
			invitation, err = application.Staff.InviteMember(tx, *name, *email, staff.Role(*role))
			return err
		})
		if refusal := apierror.FindRefusal(err); refusal != nil {
			flags.Usage()
			return errors.New(refusal.GetMessage().Translate(ctx))
		}
		if err != nil {
			return err
		}
		fmt.Println(backoffice.BuildInvitationURL(config.GetOrigin(), invitation))
		return nil
	})
}
