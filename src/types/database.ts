// Made by `npm run generate:types`.
export type Json = string | number | boolean | null | { [key: string]: Json | undefined } | Json[];

export type Database = {
  public: {
    Tables: {
      blocks: {
        Row: {
          blocked_id: string;
          blocker_id: string;
        };
        Insert: {
          blocked_id: string;
          blocker_id?: string;
        };
        Update: {
          blocked_id?: string;
          blocker_id?: string;
        };
        Relationships: [
          {
            foreignKeyName: 'blocks_blocked_id_fkey';
            columns: ['blocked_id'];
            referencedRelation: 'users';
            referencedColumns: ['id'];
          },
          {
            foreignKeyName: 'blocks_blocker_id_fkey';
            columns: ['blocker_id'];
            referencedRelation: 'users';
            referencedColumns: ['id'];
          },
        ];
      };
      budget_items: {
        Row: {
          category: Database['public']['Enums']['budget_category'];
          edited_ms: number;
          id: string;
          label: string;
          planned_jmd: number;
          revision: number;
          vendor_id: string | null;
          wedding_id: string;
        };
        Insert: {
          category: Database['public']['Enums']['budget_category'];
          edited_ms?: number;
          id?: string;
          label: string;
          planned_jmd: number;
          revision?: number;
          vendor_id?: string | null;
          wedding_id?: string;
        };
        Update: {
          category?: Database['public']['Enums']['budget_category'];
          edited_ms?: number;
          id?: string;
          label?: string;
          planned_jmd?: number;
          revision?: number;
          vendor_id?: string | null;
          wedding_id?: string;
        };
        Relationships: [
          {
            foreignKeyName: 'budget_items_wedding_id_fkey';
            columns: ['wedding_id'];
            referencedRelation: 'weddings';
            referencedColumns: ['id'];
          },
        ];
      };
      deals: {
        Row: {
          code: string | null;
          created_at: string;
          ends_at: string;
          exclusive: boolean;
          id: string;
          published: boolean;
          starts_at: string;
          terms: string;
          title: string;
          vendor_id: string;
        };
        Insert: {
          code?: string | null;
          created_at?: string;
          ends_at: string;
          exclusive?: boolean;
          id?: string;
          published?: boolean;
          starts_at: string;
          terms?: string;
          title: string;
          vendor_id: string;
        };
        Update: {
          code?: string | null;
          created_at?: string;
          ends_at?: string;
          exclusive?: boolean;
          id?: string;
          published?: boolean;
          starts_at?: string;
          terms?: string;
          title?: string;
          vendor_id?: string;
        };
        Relationships: [
          {
            foreignKeyName: 'deals_vendor_id_fkey';
            columns: ['vendor_id'];
            referencedRelation: 'vendors';
            referencedColumns: ['id'];
          },
        ];
      };
      dress_listings: {
        Row: {
          condition: Database['public']['Enums']['dress_condition'];
          created_at: string;
          deleted: boolean;
          description: string;
          designer: string | null;
          fee_payment_ref: string | null;
          id: string;
          parish: string;
          photo_urls: string[];
          price_jmd: number;
          rejection_reason: string | null;
          search_text: string;
          seller_id: string | null;
          size: string;
          status: Database['public']['Enums']['listing_status'];
          submitted_at: string;
          title: string;
          version: number;
        };
        Insert: {
          condition: Database['public']['Enums']['dress_condition'];
          created_at?: string;
          deleted?: boolean;
          description?: string;
          designer?: string | null;
          fee_payment_ref?: string | null;
          id?: string;
          parish: string;
          photo_urls: string[];
          price_jmd: number;
          rejection_reason?: string | null;
          search_text?: never;
          seller_id?: string | null;
          size: string;
          status?: Database['public']['Enums']['listing_status'];
          submitted_at?: string;
          title: string;
          version?: number;
        };
        Update: {
          condition?: Database['public']['Enums']['dress_condition'];
          created_at?: string;
          deleted?: boolean;
          description?: string;
          designer?: string | null;
          fee_payment_ref?: string | null;
          id?: string;
          parish?: string;
          photo_urls?: string[];
          price_jmd?: number;
          rejection_reason?: string | null;
          search_text?: never;
          seller_id?: string | null;
          size?: string;
          status?: Database['public']['Enums']['listing_status'];
          submitted_at?: string;
          title?: string;
          version?: number;
        };
        Relationships: [
          {
            foreignKeyName: 'dress_listings_parish_fkey';
            columns: ['parish'];
            referencedRelation: 'parishes';
            referencedColumns: ['name'];
          },
          {
            foreignKeyName: 'dress_listings_seller_id_fkey';
            columns: ['seller_id'];
            referencedRelation: 'users';
            referencedColumns: ['id'];
          },
        ];
      };
      guests: {
        Row: {
          allowance: number;
          answer_edited_ms: number;
          attending: boolean | null;
          dietary: string | null;
          edited_ms: number;
          email: string | null;
          id: string;
          invited_at: string | null;
          link_key: string;
          name: string;
          needs_retry: boolean;
          party_count: number;
          phone: string | null;
          responded_at: string | null;
          revision: number;
          shared_ms: number;
          side: Database['public']['Enums']['guest_side'];
          status: Database['public']['Enums']['guest_status'];
          wedding_id: string;
        };
        Insert: {
          allowance?: number;
          answer_edited_ms?: number;
          attending?: boolean | null;
          dietary?: string | null;
          edited_ms?: number;
          email?: string | null;
          id?: string;
          invited_at?: string | null;
          link_key?: string;
          name: string;
          needs_retry?: boolean;
          party_count?: number;
          phone?: string | null;
          responded_at?: string | null;
          revision?: number;
          shared_ms?: number;
          side?: Database['public']['Enums']['guest_side'];
          status?: never;
          wedding_id?: string;
        };
        Update: {
          allowance?: number;
          answer_edited_ms?: number;
          attending?: boolean | null;
          dietary?: string | null;
          edited_ms?: number;
          email?: string | null;
          id?: string;
          invited_at?: string | null;
          link_key?: string;
          name?: string;
          needs_retry?: boolean;
          party_count?: number;
          phone?: string | null;
          responded_at?: string | null;
          revision?: number;
          shared_ms?: number;
          side?: Database['public']['Enums']['guest_side'];
          status?: never;
          wedding_id?: string;
        };
        Relationships: [
          {
            foreignKeyName: 'guests_wedding_id_fkey';
            columns: ['wedding_id'];
            referencedRelation: 'weddings';
            referencedColumns: ['id'];
          },
        ];
      };
      messages: {
        Row: {
          id: string;
          number: number;
          sender_id: string | null;
          sent_at: string;
          text: string;
          thread_id: string;
          vendor_card_id: string | null;
        };
        Insert: {
          id?: string;
          number?: number;
          sender_id?: string | null;
          sent_at?: string;
          text: string;
          thread_id: string;
          vendor_card_id?: string | null;
        };
        Update: {
          id?: string;
          number?: number;
          sender_id?: string | null;
          sent_at?: string;
          text?: string;
          thread_id?: string;
          vendor_card_id?: string | null;
        };
        Relationships: [
          {
            foreignKeyName: 'messages_sender_id_fkey';
            columns: ['sender_id'];
            referencedRelation: 'users';
            referencedColumns: ['id'];
          },
          {
            foreignKeyName: 'messages_thread_id_fkey';
            columns: ['thread_id'];
            referencedRelation: 'threads';
            referencedColumns: ['id'];
          },
          {
            foreignKeyName: 'messages_vendor_card_id_fkey';
            columns: ['vendor_card_id'];
            referencedRelation: 'vendors';
            referencedColumns: ['id'];
          },
        ];
      };
      notifications: {
        Row: {
          body: string;
          created_at: string;
          declined: boolean;
          discreet_body: string | null;
          discreet_title: string | null;
          dress_photo: string | null;
          id: string;
          kind: Database['public']['Enums']['notification_kind'];
          muted: boolean;
          position: number;
          read_at: string | null;
          target_id: string | null;
          title: string;
          user_id: string;
        };
        Insert: {
          body: string;
          created_at?: string;
          declined?: boolean;
          discreet_body?: string | null;
          discreet_title?: string | null;
          dress_photo?: string | null;
          id?: string;
          kind: Database['public']['Enums']['notification_kind'];
          muted?: boolean;
          position: number;
          read_at?: string | null;
          target_id?: string | null;
          title: string;
          user_id: string;
        };
        Update: {
          body?: string;
          created_at?: string;
          declined?: boolean;
          discreet_body?: string | null;
          discreet_title?: string | null;
          dress_photo?: string | null;
          id?: string;
          kind?: Database['public']['Enums']['notification_kind'];
          muted?: boolean;
          position?: number;
          read_at?: string | null;
          target_id?: string | null;
          title?: string;
          user_id?: string;
        };
        Relationships: [
          {
            foreignKeyName: 'notifications_user_id_fkey';
            columns: ['user_id'];
            referencedRelation: 'users';
            referencedColumns: ['id'];
          },
        ];
      };
      orders: {
        Row: {
          address: Json | null;
          cancel_reason: string | null;
          cancelled_at: string | null;
          created_at: string;
          delivery_jmd: number;
          id: string;
          lines: NonNullable<Json>;
          number: number;
          paid_at: string | null;
          payment_ref: string | null;
          reserved_until: string;
          shipped_at: string | null;
          status: Database['public']['Enums']['order_status'];
          total_jmd: number;
          user_id: string | null;
        };
        Insert: {
          address?: Json | null;
          cancel_reason?: string | null;
          cancelled_at?: string | null;
          created_at?: string;
          delivery_jmd?: number;
          id: string;
          lines: NonNullable<Json>;
          number?: never;
          paid_at?: string | null;
          payment_ref?: string | null;
          reserved_until?: string;
          shipped_at?: string | null;
          status?: Database['public']['Enums']['order_status'];
          total_jmd: number;
          user_id?: string | null;
        };
        Update: {
          address?: Json | null;
          cancel_reason?: string | null;
          cancelled_at?: string | null;
          created_at?: string;
          delivery_jmd?: number;
          id?: string;
          lines?: NonNullable<Json>;
          number?: never;
          paid_at?: string | null;
          payment_ref?: string | null;
          reserved_until?: string;
          shipped_at?: string | null;
          status?: Database['public']['Enums']['order_status'];
          total_jmd?: number;
          user_id?: string | null;
        };
        Relationships: [
          {
            foreignKeyName: 'orders_user_id_fkey';
            columns: ['user_id'];
            referencedRelation: 'users';
            referencedColumns: ['id'];
          },
        ];
      };
      parishes: {
        Row: {
          name: string;
        };
        Insert: {
          name: string;
        };
        Update: {
          name?: string;
        };
        Relationships: [];
      };
      payment_attempts: {
        Row: {
          amount_jmd: number;
          created_at: string;
          description: string;
          due_at: string | null;
          expires_at: string;
          id: string;
          lines: Json | null;
          listing_id: string | null;
          order_id: string | null;
          page_url: string | null;
          processor_ref: string | null;
          purpose: Database['public']['Enums']['payment_purpose'];
          refund_reason: Database['public']['Enums']['refund_reason'] | null;
          refunded_at: string | null;
          state: Database['public']['Enums']['attempt_state'];
          target_id: string | null;
          user_id: string | null;
        };
        Insert: {
          amount_jmd: number;
          created_at?: string;
          description: string;
          due_at?: string | null;
          expires_at?: string;
          id?: string;
          lines?: Json | null;
          listing_id?: string | null;
          order_id?: string | null;
          page_url?: string | null;
          processor_ref?: string | null;
          purpose: Database['public']['Enums']['payment_purpose'];
          refund_reason?: Database['public']['Enums']['refund_reason'] | null;
          refunded_at?: string | null;
          state?: Database['public']['Enums']['attempt_state'];
          target_id?: never;
          user_id?: string | null;
        };
        Update: {
          amount_jmd?: number;
          created_at?: string;
          description?: string;
          due_at?: string | null;
          expires_at?: string;
          id?: string;
          lines?: Json | null;
          listing_id?: string | null;
          order_id?: string | null;
          page_url?: string | null;
          processor_ref?: string | null;
          purpose?: Database['public']['Enums']['payment_purpose'];
          refund_reason?: Database['public']['Enums']['refund_reason'] | null;
          refunded_at?: string | null;
          state?: Database['public']['Enums']['attempt_state'];
          target_id?: never;
          user_id?: string | null;
        };
        Relationships: [
          {
            foreignKeyName: 'payment_attempts_listing_id_fkey';
            columns: ['listing_id'];
            referencedRelation: 'dress_listings';
            referencedColumns: ['id'];
          },
          {
            foreignKeyName: 'payment_attempts_order_id_fkey';
            columns: ['order_id'];
            referencedRelation: 'orders';
            referencedColumns: ['id'];
          },
          {
            foreignKeyName: 'payment_attempts_user_id_fkey';
            columns: ['user_id'];
            referencedRelation: 'users';
            referencedColumns: ['id'];
          },
        ];
      };
      payments: {
        Row: {
          amount_jmd: number;
          budget_item_id: string;
          edited_ms: number;
          id: string;
          note: string | null;
          paid_on: string;
          revision: number;
          wedding_id: string;
        };
        Insert: {
          amount_jmd: number;
          budget_item_id: string;
          edited_ms?: number;
          id?: string;
          note?: string | null;
          paid_on: string;
          revision?: number;
          wedding_id?: string;
        };
        Update: {
          amount_jmd?: number;
          budget_item_id?: string;
          edited_ms?: number;
          id?: string;
          note?: string | null;
          paid_on?: string;
          revision?: number;
          wedding_id?: string;
        };
        Relationships: [
          {
            foreignKeyName: 'budget_item_gone';
            columns: ['wedding_id', 'budget_item_id'];
            referencedRelation: 'budget_items';
            referencedColumns: ['wedding_id', 'id'];
          },
        ];
      };
      plan_merges: {
        Row: {
          id: string;
          into_id: string;
          owner_id: string;
          revision: number;
        };
        Insert: {
          id: string;
          into_id: string;
          owner_id: string;
          revision?: number;
        };
        Update: {
          id?: string;
          into_id?: string;
          owner_id?: string;
          revision?: number;
        };
        Relationships: [];
      };
      posts: {
        Row: {
          body: string;
          cover_url: string | null;
          created_at: string;
          id: string;
          published: boolean;
          published_at: string | null;
          reading_minutes: number;
          title: string;
          topic: Database['public']['Enums']['post_topic'];
        };
        Insert: {
          body?: string;
          cover_url?: string | null;
          created_at?: string;
          id?: string;
          published?: boolean;
          published_at?: string | null;
          reading_minutes?: never;
          title: string;
          topic: Database['public']['Enums']['post_topic'];
        };
        Update: {
          body?: string;
          cover_url?: string | null;
          created_at?: string;
          id?: string;
          published?: boolean;
          published_at?: string | null;
          reading_minutes?: never;
          title?: string;
          topic?: Database['public']['Enums']['post_topic'];
        };
        Relationships: [];
      };
      products: {
        Row: {
          category: Database['public']['Enums']['product_category'];
          created_at: string;
          description: string;
          id: string;
          name: string;
          options: string[];
          photo_urls: string[];
          price_jmd: number;
          published: boolean;
          stock: number;
        };
        Insert: {
          category: Database['public']['Enums']['product_category'];
          created_at?: string;
          description?: string;
          id?: string;
          name: string;
          options?: string[];
          photo_urls?: string[];
          price_jmd: number;
          published?: boolean;
          stock?: number;
        };
        Update: {
          category?: Database['public']['Enums']['product_category'];
          created_at?: string;
          description?: string;
          id?: string;
          name?: string;
          options?: string[];
          photo_urls?: string[];
          price_jmd?: number;
          published?: boolean;
          stock?: number;
        };
        Relationships: [];
      };
      real_weddings: {
        Row: {
          created_at: string;
          date: string;
          id: string;
          parish: string;
          photo_urls: string[];
          published: boolean;
          story: string;
          title: string;
          vendor_ids: string[];
        };
        Insert: {
          created_at?: string;
          date: string;
          id?: string;
          parish: string;
          photo_urls?: string[];
          published?: boolean;
          story?: string;
          title: string;
          vendor_ids?: string[];
        };
        Update: {
          created_at?: string;
          date?: string;
          id?: string;
          parish?: string;
          photo_urls?: string[];
          published?: boolean;
          story?: string;
          title?: string;
          vendor_ids?: string[];
        };
        Relationships: [
          {
            foreignKeyName: 'real_weddings_parish_fkey';
            columns: ['parish'];
            referencedRelation: 'parishes';
            referencedColumns: ['name'];
          },
        ];
      };
      reports: {
        Row: {
          author_id: string | null;
          created_at: string;
          evidence: NonNullable<Json>;
          id: string;
          kind: Database['public']['Enums']['report_kind'];
          note: string | null;
          reason: Database['public']['Enums']['report_reason'];
          reporter_id: string | null;
          status: Database['public']['Enums']['report_status'];
          target_id: string;
        };
        Insert: {
          author_id?: string | null;
          created_at?: string;
          evidence: NonNullable<Json>;
          id: string;
          kind: Database['public']['Enums']['report_kind'];
          note?: string | null;
          reason: Database['public']['Enums']['report_reason'];
          reporter_id?: string | null;
          status?: Database['public']['Enums']['report_status'];
          target_id: string;
        };
        Update: {
          author_id?: string | null;
          created_at?: string;
          evidence?: NonNullable<Json>;
          id?: string;
          kind?: Database['public']['Enums']['report_kind'];
          note?: string | null;
          reason?: Database['public']['Enums']['report_reason'];
          reporter_id?: string | null;
          status?: Database['public']['Enums']['report_status'];
          target_id?: string;
        };
        Relationships: [
          {
            foreignKeyName: 'reports_author_id_fkey';
            columns: ['author_id'];
            referencedRelation: 'users';
            referencedColumns: ['id'];
          },
          {
            foreignKeyName: 'reports_reporter_id_fkey';
            columns: ['reporter_id'];
            referencedRelation: 'users';
            referencedColumns: ['id'];
          },
        ];
      };
      reviews: {
        Row: {
          created_at: string;
          hidden: boolean;
          id: string;
          rating: number;
          text: string;
          user_id: string;
          vendor_id: string;
        };
        Insert: {
          created_at?: string;
          hidden?: boolean;
          id?: string;
          rating: number;
          text: string;
          user_id: string;
          vendor_id: string;
        };
        Update: {
          created_at?: string;
          hidden?: boolean;
          id?: string;
          rating?: number;
          text?: string;
          user_id?: string;
          vendor_id?: string;
        };
        Relationships: [
          {
            foreignKeyName: 'reviews_user_id_fkey';
            columns: ['user_id'];
            referencedRelation: 'users';
            referencedColumns: ['id'];
          },
          {
            foreignKeyName: 'reviews_vendor_id_fkey';
            columns: ['vendor_id'];
            referencedRelation: 'vendors';
            referencedColumns: ['id'];
          },
        ];
      };
      revisions: {
        Row: {
          owner_id: string;
          revision: number;
          topic: string;
        };
        Insert: {
          owner_id: string;
          revision?: number;
          topic: string;
        };
        Update: {
          owner_id?: string;
          revision?: number;
          topic?: string;
        };
        Relationships: [];
      };
      shop_settings: {
        Row: {
          delivery_jmd: number;
          delivery_note: string | null;
          id: boolean;
          listing_fee_jmd: number;
        };
        Insert: {
          delivery_jmd?: number;
          delivery_note?: string | null;
          id?: boolean;
          listing_fee_jmd?: number;
        };
        Update: {
          delivery_jmd?: number;
          delivery_note?: string | null;
          id?: boolean;
          listing_fee_jmd?: number;
        };
        Relationships: [];
      };
      tasks: {
        Row: {
          days_before: number | null;
          done: boolean;
          due_date: string | null;
          edited_ms: number;
          id: string;
          link: string | null;
          order: number;
          preset: boolean;
          revision: number;
          timeframe: Database['public']['Enums']['timeframe'];
          tip: string | null;
          title: string;
          wedding_id: string;
        };
        Insert: {
          days_before?: number | null;
          done?: boolean;
          due_date?: string | null;
          edited_ms?: number;
          id?: string;
          link?: string | null;
          order?: number;
          preset?: boolean;
          revision?: number;
          timeframe: Database['public']['Enums']['timeframe'];
          tip?: string | null;
          title: string;
          wedding_id?: string;
        };
        Update: {
          days_before?: number | null;
          done?: boolean;
          due_date?: string | null;
          edited_ms?: number;
          id?: string;
          link?: string | null;
          order?: number;
          preset?: boolean;
          revision?: number;
          timeframe?: Database['public']['Enums']['timeframe'];
          tip?: string | null;
          title?: string;
          wedding_id?: string;
        };
        Relationships: [
          {
            foreignKeyName: 'tasks_wedding_id_fkey';
            columns: ['wedding_id'];
            referencedRelation: 'weddings';
            referencedColumns: ['id'];
          },
        ];
      };
      threads: {
        Row: {
          dress_id: string | null;
          id: string;
          kind: Database['public']['Enums']['thread_kind'];
          last_message_at: string | null;
          last_number: number;
          participant_ids: string[];
          seller_id: string | null;
          starter_id: string;
          waiting_since: string | null;
        };
        Insert: {
          dress_id?: string | null;
          id?: string;
          kind: Database['public']['Enums']['thread_kind'];
          last_message_at?: string | null;
          last_number?: number;
          participant_ids?: never;
          seller_id?: string | null;
          starter_id: string;
          waiting_since?: string | null;
        };
        Update: {
          dress_id?: string | null;
          id?: string;
          kind?: Database['public']['Enums']['thread_kind'];
          last_message_at?: string | null;
          last_number?: number;
          participant_ids?: never;
          seller_id?: string | null;
          starter_id?: string;
          waiting_since?: string | null;
        };
        Relationships: [
          {
            foreignKeyName: 'threads_dress_id_fkey';
            columns: ['dress_id'];
            referencedRelation: 'dress_listings';
            referencedColumns: ['id'];
          },
          {
            foreignKeyName: 'threads_seller_id_fkey';
            columns: ['seller_id'];
            referencedRelation: 'users';
            referencedColumns: ['id'];
          },
          {
            foreignKeyName: 'threads_starter_id_fkey';
            columns: ['starter_id'];
            referencedRelation: 'users';
            referencedColumns: ['id'];
          },
        ];
      };
      users: {
        Row: {
          created_at: string;
          display_name: string | null;
          edited_ms: number;
          email: string;
          id: string;
          notify_chat: boolean;
          notify_dress: boolean;
          notify_order: boolean;
          notify_rsvp: boolean;
          notify_task: boolean;
          push_enabled: boolean;
          push_tokens: NonNullable<Json>;
          quiet_from: string;
          quiet_hours: boolean;
          quiet_until: string;
          revision: number;
          role: Database['public']['Enums']['user_role'];
          settings_edited_ms: number;
          show_message_text: boolean;
          suspended: boolean;
        };
        Insert: {
          created_at?: string;
          display_name?: string | null;
          edited_ms?: number;
          email: string;
          id: string;
          notify_chat?: boolean;
          notify_dress?: boolean;
          notify_order?: boolean;
          notify_rsvp?: boolean;
          notify_task?: boolean;
          push_enabled?: boolean;
          push_tokens?: NonNullable<Json>;
          quiet_from?: string;
          quiet_hours?: boolean;
          quiet_until?: string;
          revision?: number;
          role?: Database['public']['Enums']['user_role'];
          settings_edited_ms?: number;
          show_message_text?: boolean;
          suspended?: boolean;
        };
        Update: {
          created_at?: string;
          display_name?: string | null;
          edited_ms?: number;
          email?: string;
          id?: string;
          notify_chat?: boolean;
          notify_dress?: boolean;
          notify_order?: boolean;
          notify_rsvp?: boolean;
          notify_task?: boolean;
          push_enabled?: boolean;
          push_tokens?: NonNullable<Json>;
          quiet_from?: string;
          quiet_hours?: boolean;
          quiet_until?: string;
          revision?: number;
          role?: Database['public']['Enums']['user_role'];
          settings_edited_ms?: number;
          show_message_text?: boolean;
          suspended?: boolean;
        };
        Relationships: [];
      };
      vendors: {
        Row: {
          avg_rating: number;
          category: Database['public']['Enums']['vendor_category'];
          created_at: string;
          description: string;
          email: string | null;
          id: string;
          instagram: string | null;
          name: string;
          parish: string;
          phone: string | null;
          photo_urls: string[];
          price_max_jmd: number | null;
          price_min_jmd: number | null;
          published: boolean;
          review_count: number;
          town: string | null;
          website: string | null;
          whatsapp: string | null;
        };
        Insert: {
          avg_rating?: number;
          category: Database['public']['Enums']['vendor_category'];
          created_at?: string;
          description?: string;
          email?: string | null;
          id?: string;
          instagram?: string | null;
          name: string;
          parish: string;
          phone?: string | null;
          photo_urls?: string[];
          price_max_jmd?: number | null;
          price_min_jmd?: number | null;
          published?: boolean;
          review_count?: number;
          town?: string | null;
          website?: string | null;
          whatsapp?: string | null;
        };
        Update: {
          avg_rating?: number;
          category?: Database['public']['Enums']['vendor_category'];
          created_at?: string;
          description?: string;
          email?: string | null;
          id?: string;
          instagram?: string | null;
          name?: string;
          parish?: string;
          phone?: string | null;
          photo_urls?: string[];
          price_max_jmd?: number | null;
          price_min_jmd?: number | null;
          published?: boolean;
          review_count?: number;
          town?: string | null;
          website?: string | null;
          whatsapp?: string | null;
        };
        Relationships: [
          {
            foreignKeyName: 'vendors_parish_fkey';
            columns: ['parish'];
            referencedRelation: 'parishes';
            referencedColumns: ['name'];
          },
        ];
      };
      weddings: {
        Row: {
          date: string | null;
          edited_ms: number;
          est_budget_jmd: number;
          guest_note: string | null;
          id: string;
          owner_id: string;
          parish: string;
          partner_names: string[];
          revision: number;
          rsvp_token: string;
          started_on: string;
          time: string | null;
          venue_text: string | null;
        };
        Insert: {
          date?: string | null;
          edited_ms?: number;
          est_budget_jmd: number;
          guest_note?: string | null;
          id?: string;
          owner_id: string;
          parish: string;
          partner_names: string[];
          revision?: number;
          rsvp_token?: string;
          started_on: string;
          time?: string | null;
          venue_text?: string | null;
        };
        Update: {
          date?: string | null;
          edited_ms?: number;
          est_budget_jmd?: number;
          guest_note?: string | null;
          id?: string;
          owner_id?: string;
          parish?: string;
          partner_names?: string[];
          revision?: number;
          rsvp_token?: string;
          started_on?: string;
          time?: string | null;
          venue_text?: string | null;
        };
        Relationships: [
          {
            foreignKeyName: 'weddings_owner_id_fkey';
            columns: ['owner_id'];
            referencedRelation: 'users';
            referencedColumns: ['id'];
          },
          {
            foreignKeyName: 'weddings_parish_fkey';
            columns: ['parish'];
            referencedRelation: 'parishes';
            referencedColumns: ['name'];
          },
        ];
      };
      wishlist_items: {
        Row: {
          added_at: string;
          edited_ms: number;
          id: string;
          listed: boolean;
          revision: number;
          saved: boolean;
          user_id: string;
          vendor: NonNullable<Json>;
          vendor_id: string;
        };
        Insert: {
          added_at?: string;
          edited_ms?: number;
          id?: string;
          listed?: boolean;
          revision?: number;
          saved?: boolean;
          user_id?: string;
          vendor: NonNullable<Json>;
          vendor_id: string;
        };
        Update: {
          added_at?: string;
          edited_ms?: number;
          id?: string;
          listed?: boolean;
          revision?: number;
          saved?: boolean;
          user_id?: string;
          vendor?: NonNullable<Json>;
          vendor_id?: string;
        };
        Relationships: [
          {
            foreignKeyName: 'wishlist_items_user_id_fkey';
            columns: ['user_id'];
            referencedRelation: 'users';
            referencedColumns: ['id'];
          },
        ];
      };
    };
    Views: {
      shop_products: {
        Row: {
          available: number | null;
          category: Database['public']['Enums']['product_category'] | null;
          created_at: string | null;
          description: string | null;
          id: string | null;
          name: string | null;
          options: string[] | null;
          photo_urls: string[] | null;
          price_jmd: number | null;
        };
        Insert: {
          available?: never;
          category?: Database['public']['Enums']['product_category'] | null;
          created_at?: string | null;
          description?: string | null;
          id?: string | null;
          name?: string | null;
          options?: string[] | null;
          photo_urls?: string[] | null;
          price_jmd?: number | null;
        };
        Update: {
          available?: never;
          category?: Database['public']['Enums']['product_category'] | null;
          created_at?: string | null;
          description?: string | null;
          id?: string | null;
          name?: string | null;
          options?: string[] | null;
          photo_urls?: string[] | null;
          price_jmd?: number | null;
        };
        Relationships: [];
      };
    };
    Functions: {
      account_files: { Args: { account: string }; Returns: string[] };
      act_on_report: {
        Args: {
          action: Database['public']['Enums']['report_action'];
          report: string;
        };
        Returns: undefined;
      };
      cancel_order: {
        Args: { reason?: string; target: string };
        Returns: undefined;
      };
      catalogue_entries: {
        Args: {
          after?: Json;
          ids?: string[];
          is_published?: boolean;
          kind: string;
          take: number;
          typed?: string;
        };
        Returns: {
          created_at: string;
          facts: Json;
          id: string;
          photo: string;
          published: boolean;
          title: string;
          total: number;
        }[];
      };
      claim_invitation: {
        Args: { send: string; wedding: string };
        Returns: {
          allowance: number;
          answer_edited_ms: number;
          attending: boolean | null;
          dietary: string | null;
          edited_ms: number;
          email: string | null;
          id: string;
          invited_at: string | null;
          link_key: string;
          name: string;
          needs_retry: boolean;
          party_count: number;
          phone: string | null;
          responded_at: string | null;
          revision: number;
          shared_ms: number;
          side: Database['public']['Enums']['guest_side'];
          status: Database['public']['Enums']['guest_status'];
          wedding_id: string;
        }[];
        SetofOptions: {
          from: '*';
          to: 'guests';
          isOneToOne: false;
          isSetofReturn: true;
        };
      };
      claim_payment_attempts: {
        Args: { batch: number };
        Returns: {
          amount_jmd: number;
          created_at: string;
          description: string;
          due_at: string | null;
          expires_at: string;
          id: string;
          lines: Json | null;
          listing_id: string | null;
          order_id: string | null;
          page_url: string | null;
          processor_ref: string | null;
          purpose: Database['public']['Enums']['payment_purpose'];
          refund_reason: Database['public']['Enums']['refund_reason'] | null;
          refunded_at: string | null;
          state: Database['public']['Enums']['attempt_state'];
          target_id: string | null;
          user_id: string | null;
        }[];
        SetofOptions: {
          from: '*';
          to: 'payment_attempts';
          isOneToOne: false;
          isSetofReturn: true;
        };
      };
      claim_push_receipts: {
        Args: Record<PropertyKey, never>;
        Returns: {
          attempt: number;
          id: number;
          ticket: string;
        }[];
      };
      claim_pushes: {
        Args: {
          grouped?: Database['public']['Enums']['notification_kind'][];
          switches?: Json;
        };
        Returns: Json;
      };
      close_lapsed_orders: {
        Args: Record<PropertyKey, never>;
        Returns: undefined;
      };
      conversation: {
        Args: { after?: number; before?: number; thread: string };
        Returns: Json;
      };
      count_push_deliveries: {
        Args: Record<PropertyKey, never>;
        Returns: {
          reason: string;
          state: Database['public']['Enums']['delivery_state'];
          total: number;
        }[];
      };
      create_wedding: {
        Args: {
          date?: string;
          est_budget_jmd: number;
          parish: string;
          partner_names: string[];
          started_on: string;
        };
        Returns: undefined;
      };
      delete_account: { Args: { account: string }; Returns: undefined };
      delete_listing: { Args: { target: string }; Returns: undefined };
      dress_upload_refusal: {
        Args: Record<PropertyKey, never>;
        Returns: string;
      };
      file_report: {
        Args: {
          id: string;
          kind: Database['public']['Enums']['report_kind'];
          note?: string;
          reason: Database['public']['Enums']['report_reason'];
          target: string;
        };
        Returns: undefined;
      };
      import_vendors: {
        Args: { listed: Json; publish: boolean };
        Returns: number;
      };
      invitation_report: {
        Args: { send: string; wedding: string };
        Returns: {
          guest_id: string;
          outcome: Database['public']['Enums']['mail_outcome'];
        }[];
      };
      is_staff_member: { Args: { person: string }; Returns: boolean };
      known_vendors: { Args: Record<PropertyKey, never>; Returns: Json };
      list_push_deliveries: {
        Args: {
          before?: number;
          page_size: number;
          states: Database['public']['Enums']['delivery_state'][];
        };
        Returns: {
          attempts: number;
          created_at: string;
          id: number;
          kind: Database['public']['Enums']['notification_kind'];
          platform: string;
          reason: string;
          recipient: string;
          state: Database['public']['Enums']['delivery_state'];
        }[];
      };
      mark_listing_sold: { Args: { target: string }; Returns: undefined };
      mark_notifications_read: {
        Args: { event?: string; target?: string; up_to?: number };
        Returns: undefined;
      };
      mute_thread: {
        Args: { muted: boolean; thread: string };
        Returns: undefined;
      };
      my_threads: { Args: { skip: number; take: number }; Returns: Json[] };
      open_dress_thread: { Args: { listing: string }; Returns: string };
      open_payment: {
        Args: {
          has_processor: boolean;
          kind: Database['public']['Enums']['payment_purpose'];
          payer: string;
          seen_fee?: number;
          target: string;
        };
        Returns: Json;
      };
      open_report_count: { Args: Record<PropertyKey, never>; Returns: number };
      payment_standing: {
        Args: {
          kind: Database['public']['Enums']['payment_purpose'];
          payer: string;
          target: string;
        };
        Returns: Json;
      };
      prune_notifications: {
        Args: Record<PropertyKey, never>;
        Returns: undefined;
      };
      published_weddings: {
        Args: {
          after_date?: string;
          after_id?: string;
          take: number;
          vendor?: string;
          wedding?: string;
        };
        Returns: {
          date: string;
          id: string;
          parish: string;
          photo_urls: string[];
          story: string;
          title: string;
          vendor_ids: string[];
        }[];
      };
      queue_invitations: {
        Args: { guest_ids: string[]; owner: string; send: string };
        Returns: {
          date: string | null;
          edited_ms: number;
          est_budget_jmd: number;
          guest_note: string | null;
          id: string;
          owner_id: string;
          parish: string;
          partner_names: string[];
          revision: number;
          rsvp_token: string;
          started_on: string;
          time: string | null;
          venue_text: string | null;
        }[];
        SetofOptions: {
          from: '*';
          to: 'weddings';
          isOneToOne: false;
          isSetofReturn: true;
        };
      };
      queue_test_push: { Args: { token: string }; Returns: string };
      read_thread: {
        Args: { thread: string; through: number };
        Returns: undefined;
      };
      record_card_page: {
        Args: { attempt: string; reference: string; url: string };
        Returns: string;
      };
      record_invitation: {
        Args: { guest: string; send: string; sent: boolean; wedding: string };
        Returns: undefined;
      };
      record_pushes: {
        Args: {
          results: Json;
          stage: Database['public']['Enums']['delivery_state'];
        };
        Returns: undefined;
      };
      record_refund: { Args: { attempt_id: string }; Returns: undefined };
      register_push_token: {
        Args: {
          platform: string;
          project: string;
          secret: string;
          time_zone: string;
          token: string;
        };
        Returns: undefined;
      };
      release_order: {
        Args: { buyer: string; target: string };
        Returns: undefined;
      };
      reserve_stock: {
        Args: {
          buyer: string;
          cart: Json;
          deliver_to: Json;
          seen_delivery: number;
          target: string;
        };
        Returns: Json;
      };
      reset_rsvp_links: { Args: Record<PropertyKey, never>; Returns: undefined };
      review_listing: {
        Args: { reason?: string; seen_version: number; target: string };
        Returns: undefined;
      };
      revoke_push_token: {
        Args: { secret: string; token: string };
        Returns: undefined;
      };
      rsvp_get: { Args: { key: string; token: string }; Returns: Json };
      rsvp_submit: {
        Args: {
          is_attending: boolean;
          key: string;
          note: string;
          party: number;
          token: string;
        };
        Returns: Json;
      };
      running_deals: {
        Args: {
          after_end?: string;
          after_id?: string;
          take: number;
          vendor?: string;
        };
        Returns: {
          category: Database['public']['Enums']['vendor_category'];
          code: string;
          ends_at: string;
          exclusive: boolean;
          id: string;
          parish: string;
          photo_urls: string[];
          terms: string;
          title: string;
          vendor_id: string;
          vendor_name: string;
        }[];
      };
      save_listing: {
        Args: { details: Json; target: string };
        Returns: Database['public']['Enums']['listing_status'];
      };
      save_review: {
        Args: { rating: number; text: string; vendor: string };
        Returns: undefined;
      };
      search_vendors: {
        Args: {
          after_id?: string;
          after_rank?: number;
          in_category?: Database['public']['Enums']['vendor_category'];
          in_parish?: string;
          sort?: Database['public']['Enums']['vendor_sort'];
          take?: number;
          typed?: string;
          with_deal?: boolean;
        };
        Returns: {
          avg_rating: number;
          category: Database['public']['Enums']['vendor_category'];
          has_deal: boolean;
          id: string;
          name: string;
          parish: string;
          photo_urls: string[];
          price_max_jmd: number;
          price_min_jmd: number;
          rank: number;
          review_count: number;
          total: number;
        }[];
      };
      seller_name: { Args: { listing_id: string }; Returns: string };
      send_message: {
        Args: {
          after?: number;
          id: string;
          sender?: string;
          text: string;
          thread: string;
          vendor?: string;
        };
        Returns: Json;
      };
      settle_payment: {
        Args: {
          attempt_id: string;
          charged_jmd?: number;
          result: Database['public']['Enums']['processor_result'];
        };
        Returns: Database['public']['Enums']['attempt_state'];
      };
      settle_thread: {
        Args: { thread: string; through: number };
        Returns: undefined;
      };
      ship_order: { Args: { target: string }; Returns: undefined };
      staff_report: { Args: { report: string }; Returns: Json };
      staff_reports: {
        Args: {
          queue: Database['public']['Enums']['report_queue'];
          skip: number;
          take: number;
        };
        Returns: Json[];
      };
      staff_threads: { Args: { skip: number; take: number }; Returns: Json[] };
      sync_plan: {
        Args: { changes: Json; owner: string; since: number };
        Returns: Json;
      };
      test_push_outcome: {
        Args: { event: string };
        Returns: {
          reason: string;
          state: Database['public']['Enums']['delivery_state'];
        }[];
      };
      thread_counts: {
        Args: Record<PropertyKey, never>;
        Returns: {
          unread: number;
          waiting: number;
        }[];
      };
      unused_photo_files: {
        Args: { bucket: string; released: string[] };
        Returns: string[];
      };
      vendor_reviews: {
        Args: {
          after_id?: string;
          after_time?: string;
          take: number;
          vendor: string;
        };
        Returns: {
          author_name: string;
          created_at: string;
          id: string;
          mine: boolean;
          rating: number;
          text: string;
        }[];
      };
    };
    Enums: {
      attempt_state: 'open' | 'abandoned' | 'declined' | 'approved' | 'refundDue' | 'refunded';
      budget_category:
        | 'venue'
        | 'catering'
        | 'music'
        | 'cake'
        | 'decor'
        | 'makeup'
        | 'planner'
        | 'minister'
        | 'florist'
        | 'photographer'
        | 'attire'
        | 'rings'
        | 'transport'
        | 'licence'
        | 'other';
      delivery_state: 'queued' | 'sending' | 'sent' | 'delivered' | 'skipped' | 'dropped';
      dress_condition: 'new' | 'likeNew' | 'good' | 'fair';
      guest_side: 'partnerA' | 'partnerB' | 'shared';
      guest_status: 'notInvited' | 'invited' | 'attending' | 'declined';
      listing_status: 'awaitingFee' | 'pendingReview' | 'live' | 'sold' | 'rejected' | 'removed';
      mail_outcome: 'queued' | 'sending' | 'sent' | 'skipped' | 'retry';
      notification_kind:
        'chat' | 'rsvp' | 'dress' | 'order' | 'listing' | 'sale' | 'moderation' | 'test';
      order_status: 'pending' | 'paid' | 'failed' | 'shipped' | 'cancelled';
      payment_purpose: 'order' | 'listing';
      post_topic: 'planning' | 'paperwork' | 'budget' | 'guests' | 'traditions' | 'trends';
      processor_result: 'unpaid' | 'processing' | 'approved' | 'declined' | 'cancelled';
      product_category:
        | 'dresses'
        | 'robes'
        | 'brideSquad'
        | 'partySupplies'
        | 'accessories'
        | 'honeymoon'
        | 'favours'
        | 'gifts'
        | 'lingerie';
      refund_reason: 'cancelled' | 'soldOut' | 'duplicate' | 'deleted' | 'changed';
      report_action:
        'dismiss' | 'hideReview' | 'showReview' | 'removeListing' | 'stopAuthor' | 'restoreAuthor';
      report_kind: 'thread' | 'listing' | 'review';
      report_queue: 'open' | 'closed' | 'stopped';
      report_reason: 'scam' | 'abuse' | 'spam' | 'other';
      report_status: 'open' | 'dismissed' | 'upheld';
      thread_kind: 'assistant' | 'dress';
      timeframe:
        | 'months12Plus'
        | 'months9to12'
        | 'months6to9'
        | 'months3to6'
        | 'months1to3'
        | 'finalMonth'
        | 'weekOf';
      user_role: 'couple' | 'staff';
      vendor_category:
        | 'venue'
        | 'catering'
        | 'music'
        | 'cake'
        | 'decor'
        | 'makeup'
        | 'planner'
        | 'minister'
        | 'florist'
        | 'photographer'
        | 'other';
      vendor_sort: 'best' | 'rating' | 'priceLow' | 'priceHigh';
    };
    CompositeTypes: {
      [_ in never]: never;
    };
  };
};

type DatabaseWithoutInternals = Omit<Database, '__InternalSupabase'>;

type DefaultSchema = DatabaseWithoutInternals[Extract<keyof Database, 'public'>];

export type Tables<
  DefaultSchemaTableNameOrOptions extends
    | keyof (DefaultSchema['Tables'] & DefaultSchema['Views'])
    | { schema: keyof DatabaseWithoutInternals },
  TableName extends (DefaultSchemaTableNameOrOptions extends {
    schema: keyof DatabaseWithoutInternals;
  }
    ? keyof (DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions['schema']]['Tables'] &
        DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions['schema']]['Views'])
    : never) = never,
> = DefaultSchemaTableNameOrOptions extends {
  schema: keyof DatabaseWithoutInternals;
}
  ? (DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions['schema']]['Tables'] &
      DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions['schema']]['Views'])[TableName] extends {
      Row: infer R;
    }
    ? R
    : never
  : DefaultSchemaTableNameOrOptions extends keyof (DefaultSchema['Tables'] & DefaultSchema['Views'])
    ? (DefaultSchema['Tables'] & DefaultSchema['Views'])[DefaultSchemaTableNameOrOptions] extends {
        Row: infer R;
      }
      ? R
      : never
    : never;

export type TablesInsert<
  DefaultSchemaTableNameOrOptions extends
    keyof DefaultSchema['Tables'] | { schema: keyof DatabaseWithoutInternals },
  TableName extends (DefaultSchemaTableNameOrOptions extends {
    schema: keyof DatabaseWithoutInternals;
  }
    ? keyof DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions['schema']]['Tables']
    : never) = never,
> = DefaultSchemaTableNameOrOptions extends {
  schema: keyof DatabaseWithoutInternals;
}
  ? DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions['schema']]['Tables'][TableName] extends {
      Insert: infer I;
    }
    ? I
    : never
  : DefaultSchemaTableNameOrOptions extends keyof DefaultSchema['Tables']
    ? DefaultSchema['Tables'][DefaultSchemaTableNameOrOptions] extends {
        Insert: infer I;
      }
      ? I
      : never
    : never;

export type TablesUpdate<
  DefaultSchemaTableNameOrOptions extends
    keyof DefaultSchema['Tables'] | { schema: keyof DatabaseWithoutInternals },
  TableName extends (DefaultSchemaTableNameOrOptions extends {
    schema: keyof DatabaseWithoutInternals;
  }
    ? keyof DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions['schema']]['Tables']
    : never) = never,
> = DefaultSchemaTableNameOrOptions extends {
  schema: keyof DatabaseWithoutInternals;
}
  ? DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions['schema']]['Tables'][TableName] extends {
      Update: infer U;
    }
    ? U
    : never
  : DefaultSchemaTableNameOrOptions extends keyof DefaultSchema['Tables']
    ? DefaultSchema['Tables'][DefaultSchemaTableNameOrOptions] extends {
        Update: infer U;
      }
      ? U
      : never
    : never;

export type Enums<
  DefaultSchemaEnumNameOrOptions extends
    keyof DefaultSchema['Enums'] | { schema: keyof DatabaseWithoutInternals },
  EnumName extends (DefaultSchemaEnumNameOrOptions extends {
    schema: keyof DatabaseWithoutInternals;
  }
    ? keyof DatabaseWithoutInternals[DefaultSchemaEnumNameOrOptions['schema']]['Enums']
    : never) = never,
> = DefaultSchemaEnumNameOrOptions extends {
  schema: keyof DatabaseWithoutInternals;
}
  ? DatabaseWithoutInternals[DefaultSchemaEnumNameOrOptions['schema']]['Enums'][EnumName]
  : DefaultSchemaEnumNameOrOptions extends keyof DefaultSchema['Enums']
    ? DefaultSchema['Enums'][DefaultSchemaEnumNameOrOptions]
    : never;

export type CompositeTypes<
  PublicCompositeTypeNameOrOptions extends
    keyof DefaultSchema['CompositeTypes'] | { schema: keyof DatabaseWithoutInternals },
  CompositeTypeName extends (PublicCompositeTypeNameOrOptions extends {
    schema: keyof DatabaseWithoutInternals;
  }
    ? keyof DatabaseWithoutInternals[PublicCompositeTypeNameOrOptions['schema']]['CompositeTypes']
    : never) = never,
> = PublicCompositeTypeNameOrOptions extends {
  schema: keyof DatabaseWithoutInternals;
}
  ? DatabaseWithoutInternals[PublicCompositeTypeNameOrOptions['schema']]['CompositeTypes'][CompositeTypeName]
  : PublicCompositeTypeNameOrOptions extends keyof DefaultSchema['CompositeTypes']
    ? DefaultSchema['CompositeTypes'][PublicCompositeTypeNameOrOptions]
    : never;

export const Constants = {
  public: {
    Enums: {
      attempt_state: ['open', 'abandoned', 'declined', 'approved', 'refundDue', 'refunded'],
      budget_category: [
        'venue',
        'catering',
        'music',
        'cake',
        'decor',
        'makeup',
        'planner',
        'minister',
        'florist',
        'photographer',
        'attire',
        'rings',
        'transport',
        'licence',
        'other',
      ],
      delivery_state: ['queued', 'sending', 'sent', 'delivered', 'skipped', 'dropped'],
      dress_condition: ['new', 'likeNew', 'good', 'fair'],
      guest_side: ['partnerA', 'partnerB', 'shared'],
      guest_status: ['notInvited', 'invited', 'attending', 'declined'],
      listing_status: ['awaitingFee', 'pendingReview', 'live', 'sold', 'rejected', 'removed'],
      mail_outcome: ['queued', 'sending', 'sent', 'skipped', 'retry'],
      notification_kind: [
        'chat',
        'rsvp',
        'dress',
        'order',
        'listing',
        'sale',
        'moderation',
        'test',
      ],
      order_status: ['pending', 'paid', 'failed', 'shipped', 'cancelled'],
      payment_purpose: ['order', 'listing'],
      post_topic: ['planning', 'paperwork', 'budget', 'guests', 'traditions', 'trends'],
      processor_result: ['unpaid', 'processing', 'approved', 'declined', 'cancelled'],
      product_category: [
        'dresses',
        'robes',
        'brideSquad',
        'partySupplies',
        'accessories',
        'honeymoon',
        'favours',
        'gifts',
        'lingerie',
      ],
      refund_reason: ['cancelled', 'soldOut', 'duplicate', 'deleted', 'changed'],
      report_action: [
        'dismiss',
        'hideReview',
        'showReview',
        'removeListing',
        'stopAuthor',
        'restoreAuthor',
      ],
      report_kind: ['thread', 'listing', 'review'],
      report_queue: ['open', 'closed', 'stopped'],
      report_reason: ['scam', 'abuse', 'spam', 'other'],
      report_status: ['open', 'dismissed', 'upheld'],
      thread_kind: ['assistant', 'dress'],
      timeframe: [
        'months12Plus',
        'months9to12',
        'months6to9',
        'months3to6',
        'months1to3',
        'finalMonth',
        'weekOf',
      ],
      user_role: ['couple', 'staff'],
      vendor_category: [
        'venue',
        'catering',
        'music',
        'cake',
        'decor',
        'makeup',
        'planner',
        'minister',
        'florist',
        'photographer',
        'other',
      ],
      vendor_sort: ['best', 'rating', 'priceLow', 'priceHigh'],
    },
  },
} as const;
